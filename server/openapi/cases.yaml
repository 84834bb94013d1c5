paths:
  queues:
    get:
      operationId: listQueues
      summary: List the size and waiting time of each queue of cases
      tags: [cases]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/QueueList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  cases:
    get:
      operationId: listCases
      summary: List a queue’s open cases oldest first, or all cases newest first
      tags: [cases]
      parameters:
        - { name: queue, in: query, schema: { $ref: '#/schemas/QueueName' } }
        - { name: customerId, in: query, schema: { $ref: './common.yaml#/schemas/Id' } }
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/CaseList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  case:
    get:
      operationId: getCase
      summary: Get a case with its subject, notes and possible outcomes
      tags: [cases]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Case' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  notes:
    post:
      operationId: addCaseNote
      summary: Add a note that only staff see
      tags: [cases]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/CaseTextRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Case' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  replies:
    post:
      operationId: replyToCase
      summary: Reply to the customer of a problem report or a complaint
      tags: [cases]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/CaseTextRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Case' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  resolution:
    post:
      operationId: resolveCase
      summary: Close a case with one of its outcomes
      tags: [cases]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/CaseDecision' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Case' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  suspiciousMatters:
    post:
      operationId: openSuspiciousMatter
      summary: Open a suspicious-matter case, or add the reason to the customer’s open one
      tags: [cases]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/SuspiciousMatterRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/Case' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  QueueName:
    type: string
    enum:
      - kyc
      - flagged_transfers
      - stuck_transfers
      - otc
      - support
      - complaints
      - sanctions
      - frozen_assets
      - bank_deposits
      - chargebacks
      - monitoring
      - suspicious_matters

  Queue:
    type: object
    additionalProperties: false
    required: [name, count, oldestAgeSeconds]
    properties:
      name: { $ref: '#/schemas/QueueName' }
      count: { type: integer }
      oldestAgeSeconds: { type: integer, nullable: true }

  QueueList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Queue' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  CaseSummary:
    type: object
    required:
      - id
      - number
      - type
      - queue
      - status
      - subjectId
      - customer
      - details
      - createdAt
      - ageSeconds
      - dueAt
      - isOverdue
      - isAnswered
      - closedAt
      - outcome
      - reason
      - closedByEmail
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      number: { type: string, pattern: '^C-\d+$' }
      type: { type: string, example: stuck_payout }
      queue: { $ref: '#/schemas/QueueName' }
      status: { type: string, enum: [open, closed] }
      subjectId: { type: string }
      customer:
        description: A CustomerSummary, or null for a case that is about no customer.
        type: object
        nullable: true
      details: { type: object, additionalProperties: true, description: Depends on the type. }
      createdAt: { type: string, format: date-time }
      ageSeconds: { type: integer }
      dueAt: { type: string, format: date-time, nullable: true }
      isOverdue: { type: boolean }
      isAnswered: { type: boolean, description: Staff wrote the latest message. }
      closedAt: { type: string, format: date-time, nullable: true }
      outcome: { type: string, nullable: true }
      reason: { type: string, nullable: true }
      closedByEmail:
        description: Null if the case ended without an operator’s decision.
        type: string
        nullable: true

  CaseList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/CaseSummary' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  Case:
    allOf:
      - { $ref: '#/schemas/CaseSummary' }
      - type: object
        required: [subject, outcomes, notes, messages]
        properties:
          subject:
            description: The subject as it is now, such as an OperatorTransfer.
            type: object
            nullable: true
          outcomes:
            description: Empty for a closed case, and for a type with its own decision routes.
            type: array
            items: { type: string }
          notes: { type: array, items: { $ref: '#/schemas/CaseNote' } }
          messages: { type: array, items: { $ref: '#/schemas/CaseMessage' } }

  CaseNote:
    type: object
    additionalProperties: false
    required: [id, authorEmail, text, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      authorEmail: { type: string }
      text: { type: string }
      createdAt: { type: string, format: date-time }

  CaseMessage:
    type: object
    additionalProperties: false
    required: [id, isFromStaff, text, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      isFromStaff: { type: boolean }
      authorEmail: { type: string, description: Only staff get it. }
      text: { type: string }
      createdAt: { type: string, format: date-time }

  CaseText: { type: string, maxLength: 2000, pattern: '\S' }

  CaseTextRequest:
    type: object
    required: [text]
    properties: { text: { $ref: '#/schemas/CaseText' } }

  CaseDecision:
    type: object
    required: [outcome, reason]
    properties:
      outcome: { type: string, maxLength: 50, description: One of the case’s outcomes. }
      customerId:
        allOf: [{ $ref: './common.yaml#/schemas/Id' }]
        description: The customer to whom a bank deposit is assigned.
      reason: { $ref: './common.yaml#/schemas/Reason' }
      reportNumber: { type: string, maxLength: 50, description: Needed by the outcome reported. }

  SuspiciousMatterRequest:
    type: object
    required: [customerId, reason]
    properties:
      customerId: { $ref: './common.yaml#/schemas/Id' }
      reason: { $ref: './common.yaml#/schemas/Reason' }
