paths:
  quotes:
    post:
      operationId: createQuote
      summary: Price a transfer and hold the rate
      tags: [quotes]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/QuoteRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/Quote' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  QuoteRequest:
    type: object
    properties:
      recipientId: { $ref: './common.yaml#/schemas/Id' }
      handle:
        {
          type: string,
          minLength: 1,
          maxLength: 64,
          description: A handle or a wallet ID or a user ID.,
        }
      sendAud: { $ref: './common.yaml#/schemas/AudInput' }
      receiveAmount: { $ref: './common.yaml#/schemas/AmountInput' }
      sourceAsset:
        allOf: [{ $ref: './common.yaml#/schemas/Asset' }]
        description: The holding whose sale pays for the transfer.
    allOf:
      - { oneOf: [{ required: [recipientId] }, { required: [handle] }] }
      - { oneOf: [{ required: [sendAud] }, { required: [receiveAmount] }] }

  Quote:
    type: object
    additionalProperties: false
    required:
      - id
      - userId
      - recipientId
      - recipient
      - sendAud
      - feeAud
      - convertedAud
      - rate
      - midRate
      - receiveAmount
      - payoutCurrency
      - totalCostAud
      - remainingLimitAud
      - deliveryEstimate
      - exceededTypicalMaxAmount
      - expiresAt
      - expiresInSeconds
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      recipientId: { type: string, format: uuid, nullable: true }
      recipient: { $ref: '#/schemas/RecipientSnapshot' }
      sendAud: { $ref: './common.yaml#/schemas/Decimal' }
      feeAud: { $ref: './common.yaml#/schemas/Decimal' }
      convertedAud: { $ref: './common.yaml#/schemas/Decimal' }
      rate: { $ref: './common.yaml#/schemas/Decimal' }
      midRate: { $ref: './common.yaml#/schemas/Decimal' }
      receiveAmount: { $ref: './common.yaml#/schemas/Decimal' }
      payoutCurrency: { $ref: './common.yaml#/schemas/Currency' }
      totalCostAud:
        allOf: [{ $ref: './common.yaml#/schemas/Decimal' }]
        description: The fee plus the rate margin.
      sourceAsset: { type: string, nullable: true }
      sourceAmount:
        allOf: [{ $ref: './common.yaml#/schemas/NullableDecimal' }]
        description: How much of sourceAsset is sold to raise sendAud.
      remainingLimitAud:
        allOf: [{ $ref: './common.yaml#/schemas/Decimal' }]
        description: What is left of the 30-day limit before this transfer.
      deliveryEstimate: { $ref: './common.yaml#/schemas/DeliveryEstimate' }
      exceededTypicalMaxAmount:
        allOf: [{ $ref: './common.yaml#/schemas/NullableDecimal' }]
        description: The mobile wallet’s typical maximum, when receiveAmount is above it.
      expiresAt: { type: string, format: date-time }
      expiresInSeconds: { type: integer }

  RecipientSnapshot:
    description: >-
      The recipient at the time of the quote. Another user has the method wallet, a handle and no
      account number.
    type: object
    additionalProperties: false
    required:
      - name
      - countryCode
      - payoutCurrency
      - method
      - accountNumber
      - formattedAccountNumber
      - providerCode
      - providerName
      - handle
    properties:
      name: { type: string }
      countryCode: { $ref: './common.yaml#/schemas/CountryCode' }
      payoutCurrency: { $ref: './common.yaml#/schemas/Currency' }
      method: { type: string, enum: [mobile_money, bank, cash, wallet] }
      accountNumber: { type: string, nullable: true }
      formattedAccountNumber: { type: string, nullable: true }
      providerCode: { type: string, nullable: true }
      providerName: { type: string, nullable: true }
      town: { type: string, nullable: true }
      purpose: { $ref: './recipients.yaml#/schemas/Purpose' }
      handle: { type: string, nullable: true }
