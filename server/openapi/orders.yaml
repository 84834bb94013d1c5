paths:
  orders:
    get:
      operationId: listOrders
      summary: List orders, newest first
      tags: [orders]
      parameters:
        - { name: state, in: query, schema: { type: string, enum: [open, closed] } }
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OrderList' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: createOrder
      summary: Place a limit or stop-loss order against AUD, and hold its funds
      tags: [orders]
      parameters: [{ $ref: './common.yaml#/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/OrderRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/Order' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  order:
    get:
      operationId: getOrder
      summary: Get an order
      tags: [orders]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Order' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  cancellation:
    post:
      operationId: cancelOrder
      summary: Cancel an order and release its funds; safe to repeat
      tags: [orders]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Order' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  OrderType: { type: string, enum: [limit, stop] }

  OrderRequest:
    description: A buy has quoteAmount, and a sale baseAmount. The price includes the spread.
    type: object
    required: [base, side, type, price]
    properties:
      base: { $ref: './common.yaml#/schemas/Asset' }
      side: { $ref: './common.yaml#/schemas/Side' }
      type: { $ref: '#/schemas/OrderType' }
      price: { $ref: './common.yaml#/schemas/AmountInput' }
      baseAmount: { $ref: './common.yaml#/schemas/AmountInput' }
      quoteAmount: { $ref: './common.yaml#/schemas/AmountInput' }
    oneOf: [{ required: [baseAmount] }, { required: [quoteAmount] }]

  Order:
    type: object
    additionalProperties: false
    required:
      - id
      - userId
      - base
      - side
      - type
      - price
      - baseAmount
      - quoteAmount
      - status
      - tradeId
      - expiresAt
      - createdAt
      - updatedAt
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      base: { $ref: './common.yaml#/schemas/Asset' }
      side: { $ref: './common.yaml#/schemas/Side' }
      type: { $ref: '#/schemas/OrderType' }
      price: { $ref: './common.yaml#/schemas/Decimal' }
      baseAmount: { $ref: './common.yaml#/schemas/NullableDecimal' }
      quoteAmount: { $ref: './common.yaml#/schemas/NullableDecimal' }
      status: { type: string, enum: [open, filled, cancelled, expired] }
      tradeId: { type: string, format: uuid, nullable: true, description: The fill. }
      expiresAt: { type: string, format: date-time }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }

  OrderList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Order' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
