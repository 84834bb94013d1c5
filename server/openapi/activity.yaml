paths:
  activity:
    get:
      operationId: listActivity
      summary: List account events, newest first
      tags: [activity]
      parameters:
        - { name: type, in: query, schema: { $ref: '#/schemas/ActivityType' } }
        - name: query
          in: query
          description: Keeps the events with this name, asset, reference or amount.
          allowReserved: true
          schema: { type: string, maxLength: 100 }
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/ActivityList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  ActivityType:
    {
      type: string,
      enum:
        [transfer, funding, trade, vault, interest, forfeiture, chargeback, correction, repayment],
    }

  Activity:
    type: object
    additionalProperties: false
    required:
      - id
      - type
      - direction
      - resourceId
      - status
      - amount
      - currency
      - counterAmount
      - counterCurrency
      - counterpartyName
      - counterpartyCountryCode
      - valueAud
      - createdAt
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      type: { $ref: '#/schemas/ActivityType' }
      subtype:
        description: >-
          Marks a funding that is a bank deposit or a transfer's card payment, a transfer that is a
          withdrawal, and a repayment whose resource is a correction.
        type: string
        enum: [bank_deposit, transfer_payment, withdrawal, correction_repayment, null]
        nullable: true
      direction:
        type: string
        enum: [in, out]
        description: >-
          The value in marks a received transfer, a top-up, a purchase, a vault deposit or
          interest. The value out marks a sent transfer, a card refund, a sale, a vault withdrawal
          or a forfeiture.
      resourceId:
        allOf: [{ $ref: './common.yaml#/schemas/Id' }]
        description: >-
          The transfer, funding, card refund, trade, vault move, interest payment or forfeiture.
      status:
        type: string
        enum:
          [
            created,
            processing,
            flagged,
            paid_out,
            failed,
            refunded,
            cancelled,
            pending,
            succeeded,
            completed,
          ]
        description: The status of a transfer or funding. An unpaid transfer that its sender ended is cancelled. Other events are completed.
      amount: { allOf: [{ $ref: './common.yaml#/schemas/Decimal' }], description: Unsigned. }
      currency: { $ref: './common.yaml#/schemas/Currency' }
      counterAmount:
        allOf: [{ $ref: './common.yaml#/schemas/NullableDecimal' }]
        description: What the recipient gets, the quote amount of a trade, or the change to the debt of a chargeback, a correction or a reversed deposit.
      counterCurrency: { type: string, nullable: true }
      counterpartyName: { type: string, nullable: true }
      counterpartyCountryCode: { type: string, nullable: true }
      valueAud: { $ref: './common.yaml#/schemas/Decimal' }
      createdAt: { type: string, format: date-time }

  ActivityList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Activity' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
