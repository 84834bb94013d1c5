paths:
  identity:
    get:
      operationId: viewCustomerIdentity
      summary: Get what identifies a caller, and audit the view
      tags: [customers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/CallerIdentity' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  timeline:
    get:
      operationId: listTimelineEvents
      summary: List everything that happened on an account, newest first
      tags: [customers]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
        - name: cursor
          in: query
          description: The nextCursor of the previous page.
          schema: { type: string, pattern: '^\d{1,15}(\.\d{1,15}){4}$' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/TimelineEventList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  timelineRecord:
    get:
      operationId: getTimelineRecord
      summary: Get an event with its record
      tags: [customers]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
        - name: eventId
          in: path
          required: true
          schema: { type: string, pattern: '^(note|auditEntry|activity|order|signIn)-\d{1,15}$' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/TimelineRecord' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  devices:
    get:
      operationId: listCustomerDevices
      summary: List a customer’s signed-in devices
      tags: [customers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            { application/json: { schema: { $ref: './auth.yaml#/schemas/DeviceSessionList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  notes:
    get:
      operationId: listCustomerNotes
      summary: List the staff notes on a customer, newest first
      tags: [customers]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/CustomerNoteList' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: addCustomerNote
      summary: Add a note that only staff can read
      tags: [customers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './cases.yaml#/schemas/CaseTextRequest' } } }
      responses:
        '204': { description: Added }
        default: { $ref: './common.yaml#/responses/Error' }

  signOut:
    post:
      operationId: signOutCustomer
      summary: Sign out all of a customer’s devices
      description: >-
        Emails the customer, and flags their payments for 24 hours.
      tags: [customers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './common.yaml#/schemas/ReasonRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: './customers.yaml#/schemas/Customer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  emailCorrection:
    post:
      operationId: correctCustomerEmail
      summary: Replace a customer’s email address with an unconfirmed one
      description: >-
        Emails both addresses, and flags the customer’s payments for 24 hours.
      tags: [customers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/EmailCorrection' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: './customers.yaml#/schemas/Customer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  addressCorrection:
    post:
      operationId: correctCustomerAddress
      summary: Replace a verified customer’s home address
      description: >-
        Emails the customer, and flags their payments for 24 hours.
      tags: [customers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/AddressCorrection' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: './customers.yaml#/schemas/Customer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  secondFactorReset:
    post:
      operationId: resetCustomerSecondFactor
      summary: Remove a customer’s second factor, and sign out their devices
      description: >-
        Emails the customer, and flags their payments for 24 hours.
      tags: [customers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './common.yaml#/schemas/ReasonRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: './customers.yaml#/schemas/Customer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  recall:
    post:
      operationId: recallTransfer
      summary: Refund a transfer that has not left, or open a recall case
      tags: [customers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './common.yaml#/schemas/ReasonRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Recall' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  fundingRecheck:
    post:
      operationId: recheckFunding
      summary: Read a card payment from the processor, and apply its status
      tags: [customers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/FundingRecheck' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  CallerIdentity:
    type: object
    additionalProperties: false
    required: [dob, phone, address, addressHistory]
    properties:
      dob: { type: string, format: date, nullable: true }
      phone: { type: string, nullable: true }
      address:
        description: An Address, or null before the first identity check.
        type: object
        nullable: true
        additionalProperties: true
      addressHistory:
        description: The addresses since verification, newest first.
        type: array
        items:
          type: object
          required: [address, source, createdAt]
          properties:
            address: { $ref: './kyc.yaml#/schemas/Address' }
            source: { type: string, enum: [verification, customer, staff] }
            createdAt: { type: string, format: date-time }

  TimelineEvent:
    description: It has the one property that its type names.
    type: object
    additionalProperties: false
    required: [id, type]
    properties:
      id: { type: string, example: activity-42 }
      type: { type: string, enum: [note, auditEntry, activity, order, signIn] }
      note: { $ref: './cases.yaml#/schemas/CaseNote' }
      auditEntry: { $ref: './audit.yaml#/schemas/AuditEntry' }
      activity: { $ref: './activity.yaml#/schemas/Activity' }
      order: { $ref: './orders.yaml#/schemas/Order' }
      signIn: { $ref: '#/schemas/SignIn' }

  TimelineEventList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/TimelineEvent' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  TimelineRecord:
    type: object
    additionalProperties: false
    required: [event, subjectType, subject]
    properties:
      event: { $ref: '#/schemas/TimelineEvent' }
      subjectType:
        description: The subtype or type of an activity, or card_refund.
        type: string
        nullable: true
      subject:
        description: The funding, card refund, bank deposit, chargeback, correction or trade.
        type: object
        nullable: true
        additionalProperties: true

  SignIn:
    type: object
    additionalProperties: false
    required: [id, deviceModel, ipAddress, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      deviceModel: { type: string, nullable: true }
      ipAddress: { type: string, nullable: true }
      createdAt: { type: string, format: date-time }

  CustomerNoteList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: './cases.yaml#/schemas/CaseNote' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  EmailCorrection:
    type: object
    required: [email, reason]
    properties:
      email: { $ref: './common.yaml#/schemas/EmailInput' }
      reason: { $ref: './common.yaml#/schemas/Reason' }

  AddressCorrection:
    type: object
    required: [address, reason]
    properties:
      address: { $ref: './kyc.yaml#/schemas/Address' }
      reason: { $ref: './common.yaml#/schemas/Reason' }

  Recall:
    type: object
    additionalProperties: false
    required: [caseId]
    properties:
      caseId: { type: string, format: uuid, nullable: true, description: Null after a refund. }

  FundingRecheck:
    type: object
    required: [id, status, processorResponse]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      status: { type: string, enum: [pending, succeeded, failed] }
      processorResponse: { type: object, nullable: true, additionalProperties: true }
