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
      tags: [fundings]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Funding' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  checkoutReturn:
    get:
      operationId: getCheckoutReturnPage
      summary: Get the page that leads from the card checkout back to the app
      description: The processor appends its own query parameters, which are ignored.
      tags: [fundings]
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
      - amountAud
      - processorRef
      - status
      - failureReason
      - checkoutUrl
      - createdAt
      - updatedAt
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      amountAud: { $ref: './common.yaml#/schemas/Decimal' }
      processorRef: { type: string, nullable: true }
      status: { type: string, enum: [pending, succeeded, failed] }
      failureReason: { type: string, nullable: true, description: The processor’s reason. }
      checkoutUrl: { type: string, nullable: true, description: Null once the funding is settled. }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }
