paths:
  recipients:
    get:
      operationId: listRecipients
      summary: List every saved recipient, by name
      tags: [recipients]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/RecipientList' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: createRecipient
      summary: Save a recipient
      description: Returns the existing recipient if one has the same name and account.
      tags: [recipients]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/RecipientRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/Recipient' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  nameChecks:
    post:
      operationId: checkRecipientName
      summary: Validate the details and compare the name with the account holder’s
      tags: [recipients]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/RecipientRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/NameCheck' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  recipient:
    get:
      operationId: getRecipient
      summary: Get a recipient
      tags: [recipients]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Recipient' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    put:
      operationId: replaceRecipient
      summary: Replace a recipient’s details and invalidate its unused quotes
      tags: [recipients]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/RecipientRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Recipient' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    patch:
      operationId: updateRecipient
      summary: Change some of a recipient’s details and invalidate its unused quotes
      tags: [recipients]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/RecipientFields' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Recipient' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: deleteRecipient
      summary: Delete a recipient; past transfers keep their snapshot
      tags: [recipients]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Purpose:
    description: Why the customer sends money to this recipient.
    type: string
    enum: [family_support, education, medical, housing, savings, goods_and_services, gift, null]
    nullable: true

  RecipientFields:
    type: object
    properties:
      name: { type: string, minLength: 1, maxLength: 120 }
      countryCode: { $ref: './common.yaml#/schemas/CountryCode' }
      method: { $ref: './common.yaml#/schemas/PayoutMethod' }
      accountNumber:
        type: string
        minLength: 1
        maxLength: 64
        description: A bank account number, or a mobile number for mobile money and cash pickup.
      providerCode:
        type: string
        minLength: 0
        maxLength: 32
        nullable: true
        description: A provider from /corridors, or the BSB for Australia. Cash pickup has none.
      town:
        type: string
        maxLength: 60
        nullable: true
        description: If omitted, the stored one is kept, unless the country changes.
      purpose: { $ref: '#/schemas/Purpose' }
      version:
        type: integer
        minimum: 1
        description: The version that an edit started from. An outdated one gets `recipient_changed`.

  RecipientRequest:
    allOf:
      - { $ref: '#/schemas/RecipientFields' }
      - { type: object, required: [name, countryCode, method, accountNumber] }

  Recipient:
    type: object
    additionalProperties: false
    required:
      - id
      - userId
      - name
      - countryCode
      - payoutCurrency
      - method
      - accountNumber
      - formattedAccountNumber
      - providerCode
      - providerName
      - town
      - purpose
      - lastSendAud
      - lastReceiveAmount
      - version
      - createdAt
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      name: { type: string }
      countryCode: { $ref: './common.yaml#/schemas/CountryCode' }
      payoutCurrency: { $ref: './common.yaml#/schemas/Currency' }
      method: { $ref: './common.yaml#/schemas/PayoutMethod' }
      accountNumber: { type: string, description: Normalised. Mobile numbers are E.164. }
      formattedAccountNumber: { type: string, description: Grouped for display. }
      providerCode: { type: string, nullable: true }
      providerName: { type: string, nullable: true }
      town: { type: string, nullable: true }
      purpose: { $ref: '#/schemas/Purpose' }
      lastSendAud: { $ref: './common.yaml#/schemas/NullableDecimal' }
      lastReceiveAmount:
        allOf: [{ $ref: './common.yaml#/schemas/NullableDecimal' }]
        description: The payout amount of the last transfer, if the sender typed that one.
      version: { type: integer, description: Each change increments it. }
      createdAt: { type: string, format: date-time }

  RecipientList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Recipient' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  NameCheck:
    type: object
    additionalProperties: false
    required: [result, accountName]
    properties:
      result: { type: string, enum: [match, mismatch, unavailable] }
      accountName: { type: string, nullable: true }
