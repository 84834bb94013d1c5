paths:
  email:
    get:
      operationId: getPendingEmail
      summary: Get the address that has an unexpired confirmation code
      tags: [security]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/PendingEmail' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    put:
      operationId: changeEmail
      summary: Send a confirmation code to a new email address
      description: A confirmed address stays until the new one is confirmed. An unconfirmed one is replaced at once.
      tags: [security]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/EmailChangeRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: './users.yaml#/schemas/User' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  emailCodes:
    post:
      operationId: resendConfirmationCode
      summary: Send a new confirmation code
      tags: [security]
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }

  emailConfirmation:
    post:
      operationId: confirmEmail
      summary: Confirm the address that received the code
      tags: [security]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/CodeRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: './users.yaml#/schemas/User' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  secondFactor:
    get:
      operationId: getSecondFactor
      summary: Get the state of two-step sign-in
      tags: [security]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/SecondFactor' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  secondFactorSetup:
    post:
      operationId: setUpSecondFactor
      summary: Create a secret and recovery codes, which are not yet in effect
      tags: [security]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/Reauthentication' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/SecondFactorSetup' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  secondFactorActivation:
    post:
      operationId: enableSecondFactor
      summary: Put the latest setup into effect with one of its codes
      tags: [security]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/CodeRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/SecondFactor' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  secondFactorRemoval:
    post:
      operationId: disableSecondFactor
      summary: Turn off two-step sign-in
      tags: [security]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/Reauthentication' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/SecondFactor' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  secondFactorVerification:
    post:
      operationId: verifySecondFactor
      summary: Open the console to this session for 12 hours
      tags: [security]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/CodeRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }

  recoveryCodes:
    post:
      operationId: replaceRecoveryCodes
      summary: Replace the recovery codes
      tags: [security]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/Reauthentication' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/RecoveryCodes' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Code:
    description: Letter case, spaces and dashes are ignored.
    type: string
    minLength: 1
    maxLength: 32

  CodeRequest:
    type: object
    required: [code]
    properties: { code: { $ref: '#/schemas/Code' } }

  Reauthentication:
    description: With two-step sign-in on, `code` is an authenticator or recovery code, and is required.
    type: object
    required: [currentPassword]
    properties:
      currentPassword: { $ref: './common.yaml#/schemas/CurrentPassword' }
      code: { $ref: '#/schemas/Code' }

  EmailChangeRequest:
    description: A Reauthentication with the new address.
    type: object
    required: [email, currentPassword]
    properties:
      email: { $ref: './common.yaml#/schemas/EmailInput' }
      currentPassword: { $ref: './common.yaml#/schemas/CurrentPassword' }
      code: { $ref: '#/schemas/Code' }

  PendingEmail:
    type: object
    additionalProperties: false
    required: [pendingEmail]
    properties: { pendingEmail: { type: string, nullable: true } }

  SecondFactor:
    type: object
    additionalProperties: false
    required: [isEnabled, isRequired, isSetupPending, recoveryCodeCount]
    properties:
      isEnabled: { type: boolean }
      isRequired: { type: boolean }
      isSetupPending: { type: boolean }
      recoveryCodeCount: { type: integer }

  SecondFactorSetup:
    type: object
    additionalProperties: false
    required: [secret, uri, recoveryCodes]
    properties:
      secret: { type: string, description: In base32. }
      uri: { type: string, description: An otpauth link. }
      recoveryCodes: { type: array, items: { type: string } }

  RecoveryCodes:
    type: object
    additionalProperties: false
    required: [recoveryCodes]
    properties: { recoveryCodes: { type: array, items: { type: string } } }
