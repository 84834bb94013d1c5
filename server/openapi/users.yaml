paths:
  me:
    get:
      operationId: getMe
      summary: Get the signed-in user
      tags: [users]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/User' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    patch:
      operationId: updateMe
      summary: Change the handle or preferences
      tags: [users]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/UserUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/User' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: closeAccount
      summary: Close the account
      description: Refused while GET /me/closure lists a blocker.
      tags: [users]
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  User:
    type: object
    additionalProperties: false
    required:
      - id
      - authSubject
      - email
      - role
      - kycStatus
      - kycRejectReason
      - handle
      - walletId
      - legalName
      - language
      - isPushEnabled
      - isEmailConfirmed
      - isEmailEnabled
      - isFrozen
      - createdAt
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      authSubject: { type: string }
      email: { type: string }
      role: { type: string, enum: [customer, operator] }
      kycStatus: { $ref: './common.yaml#/schemas/KycStatus' }
      kycRejectReason: { type: string, nullable: true }
      handle: { type: string, description: 'Without a leading @.' }
      walletId: { type: string }
      legalName: { type: string, nullable: true }
      language: { $ref: './common.yaml#/schemas/Language' }
      isPushEnabled: { type: boolean }
      isEmailConfirmed: { type: boolean }
      isEmailEnabled: { type: boolean, description: Security emails are sent regardless. }
      isFrozen: { type: boolean }
      createdAt: { type: string, format: date-time }

  UserUpdate:
    type: object
    properties:
      handle: { type: string, minLength: 1, maxLength: 64 }
      language: { $ref: './common.yaml#/schemas/Language' }
      isPushEnabled: { type: boolean }
      isEmailEnabled: { type: boolean }
