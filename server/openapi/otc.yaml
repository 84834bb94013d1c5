paths:
  otcRequests:
    get:
      operationId: listOtcRequests
      summary: List OTC requests, newest first
      tags: [otc]
      parameters:
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OtcRequestList' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: createOtcRequest
      summary: Ask the desk for a price
      tags: [otc]
      parameters: [{ $ref: './common.yaml#/parameters/OptionalIdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/NewOtcRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/OtcRequest' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  otcRequest:
    get:
      operationId: getOtcRequest
      summary: Get an OTC request
      tags: [otc]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OtcRequest' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  acceptance:
    post:
      operationId: acceptOtcQuote
      summary: Accept the quoted price and execute the trade
      tags: [otc]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
        - { $ref: './common.yaml#/parameters/IdempotencyKey' }
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OtcRequest' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  decline:
    post:
      operationId: declineOtcRequest
      summary: Decline the quoted price, or withdraw an unpriced request
      tags: [otc]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OtcRequest' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  operatorOtcRequests:
    get:
      operationId: listOperatorOtcRequests
      summary: List open OTC requests, oldest first
      tags: [otc]
      parameters:
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorOtcRequestList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  operatorOtcRequest:
    get:
      operationId: getOperatorOtcRequest
      summary: Get an OTC request in any status
      tags: [otc]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorOtcRequest' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  operatorQuote:
    post:
      operationId: quoteOtcRequest
      summary: Price an OTC request
      tags: [otc]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/OtcQuoteRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorOtcRequest' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  operatorDecline:
    post:
      operationId: declineOperatorOtcRequest
      summary: Decline an unpriced OTC request
      tags: [otc]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: './common.yaml#/schemas/OptionalReasonRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorOtcRequest' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  NewOtcRequest:
    type: object
    required: [base, side]
    properties:
      base: { $ref: './common.yaml#/schemas/Asset' }
      side: { $ref: './common.yaml#/schemas/Side' }
      quote:
        allOf: [{ $ref: './trades.yaml#/schemas/QuoteCurrency' }]
        description: The currency of amount, of the price and of the settlement. Defaults to AUD.
      amount: { $ref: './common.yaml#/schemas/AmountInput' }
      baseAmount: { $ref: './common.yaml#/schemas/AmountInput' }
    oneOf: [{ required: [amount] }, { required: [baseAmount] }]

  OtcQuoteRequest:
    type: object
    required: [quotedPrice]
    properties:
      quotedPrice: { $ref: './common.yaml#/schemas/AmountInput' }
      expiresInSeconds: { type: integer, minimum: 1, maximum: 300, description: Defaults to 300. }

  OtcRequest:
    type: object
    required:
      - id
      - userId
      - base
      - quote
      - side
      - fixedLeg
      - amount
      - status
      - quotedPrice
      - baseAmount
      - quoteExpiresAt
      - expiresInSeconds
      - declinedBy
      - tradeId
      - createdAt
      - updatedAt
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      base: { $ref: './common.yaml#/schemas/Asset' }
      side: { $ref: './common.yaml#/schemas/Side' }
      quote: { $ref: './trades.yaml#/schemas/QuoteCurrency' }
      fixedLeg:
        type: string
        enum: [base, quote]
        description: The amount that the customer named. The other is null until there is a price.
      amount:
        allOf: [{ $ref: './common.yaml#/schemas/NullableDecimal' }]
        description: In the quote currency, as are the prices.
      status: { type: string, enum: [requested, quoted, accepted, declined, expired] }
      quotedPrice: { $ref: './common.yaml#/schemas/NullableDecimal' }
      baseAmount: { $ref: './common.yaml#/schemas/NullableDecimal' }
      quoteExpiresAt: { type: string, format: date-time, nullable: true }
      expiresInSeconds:
        type: integer
        nullable: true
        description: Null unless the status is quoted.
      declinedBy: { type: string, enum: [customer, operator, null], nullable: true }
      tradeId: { type: string, format: uuid, nullable: true }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }

  OtcRequestList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/OtcRequest' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  OperatorOtcRequest:
    allOf:
      - { $ref: '#/schemas/OtcRequest' }
      - type: object
        required: [customer, referencePrice, ageSeconds]
        properties:
          customer: { $ref: './common.yaml#/schemas/CustomerSummary' }
          referencePrice: { $ref: './common.yaml#/schemas/NullableDecimal' }
          ageSeconds: { type: integer }

  OperatorOtcRequestList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/OperatorOtcRequest' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
