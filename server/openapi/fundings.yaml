paths:
  fundings:
    post:
      operationId: createFunding
      summary: Start a card payment into the AUD wallet
      tags: [fundings]
      parameters: [{ $ref: './common.yaml#/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/FundingRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/Funding' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  funding:
    get:
      operationId: getFunding
      summary: Get a funding
      description: Reading a pending funding also makes the worker poll the processor at once.
      tags: [fundings]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Funding' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  cancellation:
    post:
      operationId: cancelFunding
      summary: Cancel a funding whose card has not been submitted
      description: Returns the ended funding, which has succeeded if it was already paid.
      tags: [fundings]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Funding' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  cardRefund:
    get:
      operationId: getCardRefund
      summary: Get a card refund
      tags: [fundings]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/CardRefund' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  chargeback:
    get:
      operationId: getChargeback
      summary: Get a chargeback
      tags: [fundings]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Chargeback' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  correction:
    get:
      operationId: getCorrection
      summary: Get a correction of the wallet
      tags: [fundings]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Correction' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  checkoutReturn:
    get:
      operationId: getCheckoutReturnPage
      summary: Get the page that leads from the card checkout back to the app
      description: The worker polls the payment at once. Other query parameters are ignored.
      tags: [fundings]
      parameters: [{ name: payment_id, in: query, schema: { type: string, maxLength: 64 } }]
      security: []
      responses:
        '200': { description: OK, content: { text/html: { schema: { type: string } } } }
        default: { $ref: './common.yaml#/responses/Error' }
      x-eov-allow-unknown-query-parameters: true

schemas:
  FundingRequest:
    type: object
    required: [amountAud]
    properties: { amountAud: { $ref: './common.yaml#/schemas/AudInput' } }

  Funding:
    type: object
    additionalProperties: false
    required:
      - id
      - userId
      - transferId
      - reference
      - amountAud
      - repaidAud
      - processorRef
      - status
      - stage
      - failureCause
      - failureReason
      - checkoutUrl
      - createdAt
      - updatedAt
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      transferId:
        type: string
        format: uuid
        nullable: true
        description: The transfer that this pays for. Null for a top-up.
      reference: { type: string, example: BOAB-7K2M-Q9XW }
      amountAud: { $ref: './common.yaml#/schemas/Decimal' }
      repaidAud:
        allOf: [{ $ref: './common.yaml#/schemas/NullableDecimal' }]
        description: What left the wallet at once to repay a debt.
      processorRef: { type: string, nullable: true }
      status: { type: string, enum: [pending, succeeded, failed] }
      stage:
        type: string
        nullable: true
        enum: [preparing, awaiting_payment, processing, unconfirmed, under_review, null]
        description: What a pending funding waits for. It is unconfirmed while the processor is down.
      failureCause:
        type: string
        nullable: true
        enum: [declined, expired, cancelled, unavailable, reviewed, null]
      failureReason: { type: string, nullable: true, description: The processor’s reason. }
      checkoutUrl: { type: string, nullable: true, description: Null once the funding is settled. }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }

  CardRefund:
    type: object
    additionalProperties: false
    required: [id, reference, amountAud, status, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      reference: { type: string, description: The reference of the funding that it returns. }
      amountAud: { $ref: './common.yaml#/schemas/Decimal' }
      status: { type: string, enum: [pending, succeeded, failed] }
      createdAt: { type: string, format: date-time }

  Chargeback:
    type: object
    additionalProperties: false
    required: [id, fundingId, reference, amountAud, owedAud, status, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      fundingId: { $ref: './common.yaml#/schemas/Id' }
      reference: { type: string, description: The reference of the disputed funding. }
      amountAud: { $ref: './common.yaml#/schemas/Decimal' }
      owedAud:
        allOf: [{ $ref: './common.yaml#/schemas/Decimal' }]
        description: What the account owes now, from every cause.
      status: { type: string, enum: [open, lost, won], description: Won undoes the chargeback. }
      createdAt: { type: string, format: date-time }

  Correction:
    description: Money that a provider or the bank moved against what Boab had recorded.
    type: object
    additionalProperties: false
    required: [id, cause, direction, reference, amountAud, owedAud, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      cause:
        type: string
        enum:
          - paid_transfer
          - reversed_deposit
          - unpaid_funding
          - paid_card_refund
          - paid_funding
          - failed_card_refund
      direction: { type: string, enum: [in, out] }
      reference: { type: string, description: 'That of the transfer, deposit or funding.' }
      amountAud: { $ref: './common.yaml#/schemas/Decimal' }
      owedAud:
        allOf: [{ $ref: './common.yaml#/schemas/Decimal' }]
        description: What the account owes now, from every cause.
      createdAt: { type: string, format: date-time }

  Debt:
    description: Absent unless the account owes money. The ID that is not null last added to it.
    type: object
    additionalProperties: false
    required: [owedAud, chargebackId, correctionId]
    properties:
      owedAud: { $ref: './common.yaml#/schemas/Decimal' }
      chargebackId: { type: string, format: uuid, nullable: true }
      correctionId: { type: string, format: uuid, nullable: true }
