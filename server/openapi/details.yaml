paths:
  details:
    get:
      operationId: getDetails
      summary: Get the verified identity, phone number and addresses
      tags: [details]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Details' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  phone:
    put:
      operationId: changePhone
      summary: Set or remove the phone number
      tags: [details]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/PhoneRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Details' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  address:
    put:
      operationId: changeAddress
      summary: Change the home address of a verified user
      tags: [details]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/AddressRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Details' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  nameChanges:
    post:
      operationId: requestNameChange
      summary: Send a new legal name for review
      tags: [details]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/NameChangeRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/Details' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  deletionPage:
    get:
      operationId: getDeletionPage
      summary: Get the page that explains how to delete an account
      tags: [details]
      parameters:
        [{ name: language, in: query, schema: { $ref: './common.yaml#/schemas/Language' } }]
      security: []
      responses:
        '200': { description: OK, content: { text/html: { schema: { type: string } } } }
        default: { $ref: './common.yaml#/responses/Error' }
      x-eov-allow-unknown-query-parameters: true

schemas:
  Details:
    type: object
    additionalProperties: false
    required: [phone, identity, addresses, nameChange]
    properties:
      phone: { type: string, nullable: true, example: '+61 491 570 006' }
      identity:
        description: Null until the user is verified.
        type: object
        nullable: true
        additionalProperties: false
        required: [legalName, dob, docType]
        properties:
          legalName: { type: string }
          dob: { type: string, format: date }
          docType: { $ref: './kyc.yaml#/schemas/DocType' }
      addresses:
        description: The current address, then the earlier ones.
        type: array
        items:
          type: object
          additionalProperties: false
          required: [address, createdAt]
          properties:
            address: { $ref: './kyc.yaml#/schemas/Address' }
            createdAt: { type: string, format: date-time }
      nameChange:
        description: The latest request.
        type: object
        nullable: true
        additionalProperties: false
        required: [legalName, status, rejectReason, createdAt]
        properties:
          legalName: { type: string }
          status: { type: string, enum: [pending, approved, rejected] }
          rejectReason: { type: string, nullable: true }
          createdAt: { type: string, format: date-time }

  PhoneRequest:
    type: object
    required: [phone]
    properties:
      phone: { type: string, nullable: true, maxLength: 40, description: Null removes the number. }

  AddressRequest:
    type: object
    required: [address]
    properties: { address: { $ref: './kyc.yaml#/schemas/Address' } }

  NameChangeRequest:
    type: object
    required: [legalName, docType, docNumber]
    properties:
      legalName: { type: string, minLength: 1, maxLength: 120 }
      docType: { $ref: './kyc.yaml#/schemas/DocType' }
      docNumber: { type: string, minLength: 1, maxLength: 40 }
