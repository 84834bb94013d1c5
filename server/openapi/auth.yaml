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
      description: With two-step sign-in on, responds with 401 `second_factor_required` with `params.challenge`.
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

  secondStep:
    post:
      operationId: completeLogIn
      summary: Create a session with a challenge and an authenticator or recovery code
      tags: [auth]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/SecondStepRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Session' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  sessions:
    get:
      operationId: listSessions
      summary: List the signed-in devices, this one first
      tags: [auth]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/DeviceSessionList' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: revokeOtherSessions
      summary: Sign out every other device
      tags: [auth]
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }

  session:
    delete:
      operationId: revokeSession
      summary: Sign out a device
      tags: [auth]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '204': { description: No content }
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
      device: { $ref: '#/schemas/Device' }

  LoginRequest:
    type: object
    required: [email, password]
    properties:
      email: { $ref: './common.yaml#/schemas/EmailInput' }
      password: { $ref: './common.yaml#/schemas/CurrentPassword' }
      device: { $ref: '#/schemas/Device' }

  SecondStepRequest:
    type: object
    required: [challenge, code]
    properties:
      challenge: { type: string, minLength: 1, maxLength: 2000 }
      code: { $ref: './security.yaml#/schemas/Code' }
      device: { $ref: '#/schemas/Device' }

  Device:
    type: object
    required: [id]
    properties:
      id:
        description: A random secret that the installation keeps across sign-outs.
        type: string
        minLength: 32
        maxLength: 64
      model: { type: string, maxLength: 100, nullable: true }

  DeviceSession:
    type: object
    additionalProperties: false
    required: [id, deviceModel, isCurrent, createdAt, lastUsedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      deviceModel: { type: string, nullable: true }
      isCurrent: { type: boolean }
      createdAt: { type: string, format: date-time, nullable: true }
      lastUsedAt: { type: string, format: date-time, description: Up to an hour early. }

  DeviceSessionList:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/DeviceSession' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  Session:
    type: object
    additionalProperties: false
    required: [token, user]
    properties: { token: { type: string }, user: { $ref: './users.yaml#/schemas/User' } }
