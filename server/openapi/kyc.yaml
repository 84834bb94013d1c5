paths:
  kyc:
    get:
      operationId: getKyc
      summary: Get the verification status and the latest submission
      tags: [kyc]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Kyc' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: submitKyc
      summary: Submit identity details for review
      tags: [kyc]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/KycRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/Kyc' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  operatorSubmissions:
    get:
      operationId: listKycSubmissions
      summary: List pending submissions, oldest first, and record their views in the audit log
      tags: [kyc]
      parameters:
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorKycSubmissionList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  operatorSubmission:
    get:
      operationId: getKycSubmission
      summary: Get a submission, and record the view in the audit log
      tags: [kyc]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorKycSubmission' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  approval:
    post:
      operationId: approveKycSubmission
      summary: Approve a pending submission
      tags: [kyc]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/schemas/KycApproval' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorKycSubmission' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  rejection:
    post:
      operationId: rejectKycSubmission
      summary: Reject a pending submission with a reason that the customer sees
      tags: [kyc]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './common.yaml#/schemas/ReasonRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorKycSubmission' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  DocType: { type: string, enum: [passport, licence] }

  VerificationMethod:
    type: string
    enum: [electronic, original, certified_copy, null]
    nullable: true

  KycApproval:
    type: object
    properties: { verificationMethod: { $ref: '#/schemas/VerificationMethod' } }

  Address:
    type: object
    required: [line1, suburb, state, postcode]
    properties:
      line1: { type: string, minLength: 1, maxLength: 120 }
      suburb: { type: string, minLength: 1, maxLength: 60 }
      state: { type: string, enum: [ACT, NSW, NT, QLD, SA, TAS, VIC, WA] }
      postcode: { type: string, pattern: '^\s*\d{4}\s*$' }

  KycRequest:
    type: object
    required: [legalName, dob, address, docType, docNumber]
    properties:
      legalName: { type: string, minLength: 1, maxLength: 120 }
      dob: { type: string, format: date }
      address: { $ref: '#/schemas/Address' }
      docType: { $ref: '#/schemas/DocType' }
      docNumber: { type: string, minLength: 1, maxLength: 40 }
      docIssuer:
        type: string
        maxLength: 60
        description: The country of a passport, or the state of a licence.

  Kyc:
    type: object
    additionalProperties: false
    required: [kycStatus, kycRejectReason]
    properties:
      kycStatus: { $ref: './common.yaml#/schemas/KycStatus' }
      kycRejectReason: { type: string, nullable: true }
      submission: { $ref: '#/schemas/KycSubmission' }

  KycSubmission:
    description: The customer’s view, which omits the document number.
    type: object
    additionalProperties: false
    required: [id, userId, status, legalName, dob, address, docType, submittedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      status: { type: string, enum: [pending, approved, rejected] }
      legalName: { type: string }
      dob: { type: string, format: date }
      address: { $ref: '#/schemas/Address' }
      docType: { $ref: '#/schemas/DocType' }
      docIssuer: { type: string, nullable: true }
      submittedAt: { type: string, format: date-time }

  OperatorKycSubmission:
    type: object
    additionalProperties: false
    required:
      - id
      - userId
      - status
      - legalName
      - dob
      - address
      - docType
      - submittedAt
      - docNumber
      - rejectReason
      - reviewedBy
      - reviewedAt
      - ageSeconds
      - customer
      - duplicateCustomers
      - verificationMethod
      - earlierRejections
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      status: { type: string, enum: [pending, approved, rejected] }
      legalName: { type: string }
      dob: { type: string, format: date }
      address: { $ref: '#/schemas/Address' }
      docType: { $ref: '#/schemas/DocType' }
      docIssuer: { type: string, nullable: true }
      submittedAt: { type: string, format: date-time }
      docNumber: { type: string }
      rejectReason: { type: string, nullable: true }
      reviewedBy: { type: string, format: uuid, nullable: true }
      reviewedAt: { type: string, format: date-time, nullable: true }
      ageSeconds: { type: integer }
      customer: { $ref: './common.yaml#/schemas/CustomerSummary' }
      verificationMethod: { $ref: '#/schemas/VerificationMethod' }
      earlierRejections:
        description: The customer’s rejected submissions before this one, newest first.
        type: array
        items:
          type: object
          required: [id, reason, reviewedAt]
          properties:
            id: { $ref: './common.yaml#/schemas/Id' }
            reason: { type: string }
            reviewedAt: { type: string, format: date-time }
      duplicateCustomers:
        type: array
        items: { $ref: './common.yaml#/schemas/CustomerSummary' }
        description: Other accounts that submitted the same document.

  OperatorKycSubmissionList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/OperatorKycSubmission' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
