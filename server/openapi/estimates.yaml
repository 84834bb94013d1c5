paths:
  estimates:
    get:
      operationId: getEstimate
      summary: Price sendAud or receiveAmount as a quote would, without holding the rate
      tags: [estimates]
      security: []
      parameters:
        - {
            name: countryCode,
            in: query,
            required: true,
            schema: { $ref: './common.yaml#/schemas/CountryCode' },
          }
        - { name: sendAud, in: query, schema: { $ref: './common.yaml#/schemas/AudInput' } }
        - { name: receiveAmount, in: query, schema: { $ref: './common.yaml#/schemas/AmountInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Estimate' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  rates:
    get:
      operationId: getRates
      summary: Get the rate of a corridor, including the margin, and its last 30 days
      tags: [estimates]
      parameters:
        - {
            name: countryCode,
            in: query,
            required: true,
            schema: { $ref: './common.yaml#/schemas/CountryCode' },
          }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/CorridorRates' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Estimate:
    type: object
    additionalProperties: false
    required:
      [
        countryCode,
        payoutCurrency,
        sendAud,
        feeAud,
        convertedAud,
        rate,
        midRate,
        receiveAmount,
        totalCostAud,
        deliveryEstimate,
      ]
    properties:
      countryCode: { $ref: './common.yaml#/schemas/CountryCode' }
      payoutCurrency: { $ref: './common.yaml#/schemas/Currency' }
      sendAud: { $ref: './common.yaml#/schemas/Decimal' }
      feeAud: { $ref: './common.yaml#/schemas/Decimal' }
      convertedAud: { $ref: './common.yaml#/schemas/Decimal' }
      rate: { $ref: './common.yaml#/schemas/Decimal' }
      midRate: { $ref: './common.yaml#/schemas/Decimal' }
      receiveAmount: { $ref: './common.yaml#/schemas/Decimal' }
      totalCostAud: { $ref: './common.yaml#/schemas/Decimal' }
      deliveryEstimate:
        allOf: [{ $ref: './common.yaml#/schemas/DeliveryEstimate' }]
        description: Of the corridor’s fastest payout method.

  CorridorRates:
    type: object
    additionalProperties: false
    required: [countryCode, payoutCurrency, rate, history]
    properties:
      countryCode: { $ref: './common.yaml#/schemas/CountryCode' }
      payoutCurrency: { $ref: './common.yaml#/schemas/Currency' }
      rate:
        allOf: [{ $ref: './common.yaml#/schemas/NullableDecimal' }]
        description: Null while the rate is stale or unconfirmed.
      history:
        type: array
        items: { $ref: '#/schemas/RatePoint' }
        description: Oldest first. A date without a published rate has no point.

  RatePoint:
    type: object
    additionalProperties: false
    required: [date, rate]
    properties:
      date: { type: string, format: date }
      rate: { $ref: './common.yaml#/schemas/Decimal' }
