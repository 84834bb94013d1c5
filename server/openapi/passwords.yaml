paths:
  passwordResets:
    post:
      operationId: requestPasswordReset
      summary: Email a single-use reset code
      description: Responds identically for known and unknown addresses.
      tags: [passwords]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/PasswordResetRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }

  passwordResetConfirmation:
    post:
      operationId: confirmPasswordReset
      summary: Set a password with a reset code and revoke every session
      tags: [passwords]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/PasswordResetConfirmation' } } }
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }

  password:
    put:
      operationId: changePassword
      summary: Change the password and revoke the other sessions
      tags: [passwords]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/PasswordChangeRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  PasswordResetRequest:
    type: object
    required: [email]
    properties:
      email: { $ref: './common.yaml#/schemas/EmailInput' }
      device: { $ref: './auth.yaml#/schemas/Device' }

  PasswordResetConfirmation:
    type: object
    required: [email, code, newPassword]
    properties:
      email: { $ref: './common.yaml#/schemas/EmailInput' }
      code: { $ref: './security.yaml#/schemas/Code' }
      dob: { type: string, format: date, description: Needed after a `dob_required` error. }
      device: { $ref: './auth.yaml#/schemas/Device' }
      newPassword: { $ref: './common.yaml#/schemas/NewPassword' }

  PasswordChangeRequest:
    type: object
    required: [currentPassword, newPassword]
    properties:
      currentPassword: { $ref: './common.yaml#/schemas/CurrentPassword' }
      newPassword: { $ref: './common.yaml#/schemas/NewPassword' }
      device: { $ref: './auth.yaml#/schemas/Device' }
