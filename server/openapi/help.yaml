paths:
  cases:
    get:
      operationId: listCustomerCases
      summary: List the user’s problem reports and complaints, newest first
      tags: [help]
      parameters:
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/CustomerCaseList' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: submitCase
      summary: Open a case, or add to the open one about the same subject
      tags: [help]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/CustomerCaseRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/CustomerCase' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  case:
    get:
      operationId: getCustomerCase
      summary: Get a case with its messages
      tags: [help]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/CustomerCase' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  messages:
    post:
      operationId: sendCaseMessage
      summary: Write to staff, unless the text repeats the latest message
      tags: [help]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './cases.yaml#/schemas/CaseTextRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/CustomerCase' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  freeze:
    post:
      operationId: freezeOwnAccount
      summary: Freeze the account until staff unfreeze it
      tags: [help]
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: './users.yaml#/schemas/User' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  CustomerCaseType: { type: string, enum: [problem_report, complaint, recall] }

  CustomerCaseRequest:
    description: A problem report also needs resourceType and resourceId.
    type: object
    required: [type, text]
    properties:
      type: { type: string, enum: [problem_report, complaint] }
      text: { $ref: './cases.yaml#/schemas/CaseText' }
      resourceType: { type: string, enum: [transfer, funding, bank_deposit, card_refund, trade] }
      resourceId: { $ref: './common.yaml#/schemas/Id' }

  CustomerCaseSummary:
    type: object
    required: [id, number, type, status, subject, createdAt, dueAt, closedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      number: { type: string }
      type: { $ref: '#/schemas/CustomerCaseType' }
      status:
        description: A case is answered while staff wrote its latest message.
        type: string
        enum: [open, answered, closed]
      subject:
        description: Null for a complaint.
        type: object
        nullable: true
        additionalProperties: false
        required: [resourceType, resourceId, reference, amountAud]
        properties:
          resourceType: { type: string }
          resourceId: { $ref: './common.yaml#/schemas/Id' }
          reference: { type: string }
          amountAud: { $ref: './common.yaml#/schemas/Decimal' }
      createdAt: { type: string, format: date-time }
      dueAt: { type: string, format: date-time, nullable: true }
      closedAt: { type: string, format: date-time, nullable: true }

  CustomerCaseList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/CustomerCaseSummary' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  CustomerCase:
    allOf:
      - { $ref: '#/schemas/CustomerCaseSummary' }
      - type: object
        required: [messages]
        properties:
          messages: { type: array, items: { $ref: './cases.yaml#/schemas/CaseMessage' } }
