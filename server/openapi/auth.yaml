paths:
  signup:
    post:
      operationId: signUp
      summary: Create an account and a session
      tags: [auth]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/SignupRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/Session' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  login:
    post:
      operationId: logIn
      summary: Create a session
      tags: [auth]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/LoginRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Session' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  logout:
    post:
      operationId: logOut
      summary: Revoke the current session
      tags: [auth]
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  SignupRequest:
    type: object
    required: [email, password]
    properties:
      email: { $ref: './common.yaml#/schemas/EmailInput' }
      password: { $ref: './common.yaml#/schemas/NewPassword' }
      language: { $ref: './common.yaml#/schemas/Language' }

  LoginRequest:
    type: object
    required: [email, password]
    properties:
      email: { $ref: './common.yaml#/schemas/EmailInput' }
      password: { $ref: './common.yaml#/schemas/CurrentPassword' }

  Session:
    type: object
    additionalProperties: false
    required: [token, user]
    properties: { token: { type: string }, user: { $ref: './users.yaml#/schemas/User' } }
