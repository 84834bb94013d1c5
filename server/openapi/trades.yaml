paths:
  tradeQuotes:
    post:
      operationId: createTradeQuote
      summary: Price a trade and invalidate the previous trade quote
      tags: [trades]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/TradeQuoteRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/TradeQuote' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  trades:
    get:
      operationId: listTrades
      summary: List trades, newest first
      tags: [trades]
      parameters:
        - { name: base, in: query, schema: { $ref: './common.yaml#/schemas/Asset' } }
        - name: asset
          in: query
          description: Matches either side of the pair, so a swap is listed under both assets.
          schema: { $ref: './common.yaml#/schemas/Asset' }
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/TradeList' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: createTrade
      summary: Execute a trade quote
      tags: [trades]
      parameters: [{ $ref: './common.yaml#/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/TradeRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/Trade' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  trade:
    get:
      operationId: getTrade
      summary: Get a trade
      tags: [trades]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Trade' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  QuoteCurrency: { type: string, enum: [AUD, USDT] }

  TradeQuoteRequest:
    type: object
    required: [base, quote, side]
    properties:
      base: { $ref: './common.yaml#/schemas/Asset' }
      quote: { $ref: '#/schemas/QuoteCurrency' }
      side: { $ref: './common.yaml#/schemas/Side' }
      baseAmount: { $ref: './common.yaml#/schemas/AmountInput' }
      quoteAmount: { $ref: './common.yaml#/schemas/AmountInput' }
    oneOf: [{ required: [baseAmount] }, { required: [quoteAmount] }]

  TradeQuote:
    type: object
    additionalProperties: false
    required:
      - id
      - base
      - quote
      - side
      - baseAmount
      - quoteAmount
      - price
      - referencePrice
      - spreadBps
      - feeQuote
      - valueAud
      - expiresAt
      - expiresInSeconds
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      base: { $ref: './common.yaml#/schemas/Asset' }
      quote: { $ref: '#/schemas/QuoteCurrency' }
      side: { $ref: './common.yaml#/schemas/Side' }
      baseAmount: { $ref: './common.yaml#/schemas/Decimal' }
      quoteAmount: { $ref: './common.yaml#/schemas/Decimal' }
      price: { $ref: './common.yaml#/schemas/Decimal' }
      referencePrice: { $ref: './common.yaml#/schemas/Decimal' }
      spreadBps: { type: integer }
      feeQuote:
        allOf: [{ $ref: './common.yaml#/schemas/Decimal' }]
        description: The cost of the spread, already in the price.
      valueAud: { $ref: './common.yaml#/schemas/Decimal' }
      expiresAt: { type: string, format: date-time }
      expiresInSeconds: { type: integer }

  TradeRequest:
    type: object
    required: [quoteId]
    properties: { quoteId: { $ref: './common.yaml#/schemas/Id' } }

  Trade:
    type: object
    additionalProperties: false
    required:
      - id
      - userId
      - reference
      - base
      - quote
      - side
      - baseAmount
      - quoteAmount
      - price
      - referencePrice
      - spreadBps
      - feeQuote
      - valueAud
      - createdAt
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      reference: { type: string, description: What the customer quotes to Support. }
      base: { $ref: './common.yaml#/schemas/Asset' }
      quote: { $ref: '#/schemas/QuoteCurrency' }
      side: { $ref: './common.yaml#/schemas/Side' }
      baseAmount: { $ref: './common.yaml#/schemas/Decimal' }
      quoteAmount: { $ref: './common.yaml#/schemas/Decimal' }
      price: { $ref: './common.yaml#/schemas/Decimal' }
      referencePrice: { $ref: './common.yaml#/schemas/Decimal' }
      spreadBps: { type: integer }
      feeQuote:
        allOf: [{ $ref: './common.yaml#/schemas/Decimal' }]
        description: The cost of the spread, already in the price.
      valueAud: { $ref: './common.yaml#/schemas/Decimal' }
      createdAt: { type: string, format: date-time }

  TradeList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Trade' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
