paths:
  customers:
    get:
      operationId: searchCustomers
      summary: Find customers
      tags: [customers]
      parameters:
        - name: query
          in: query
          required: true
          description: An email address, handle, wallet ID or transfer reference.
          schema: { type: string, minLength: 1, maxLength: 254 }
          allowReserved: true
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/UserList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  customer:
    get:
      operationId: getCustomer
      summary: Get a customer’s status and balances
      tags: [customers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Customer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  freeze:
    post:
      operationId: freezeCustomer
      summary: Refuse a customer’s money actions
      tags: [customers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: './common.yaml#/schemas/OptionalReasonRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Customer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  unfreeze:
    post:
      operationId: unfreezeCustomer
      summary: Allow a customer’s money actions again
      tags: [customers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: './common.yaml#/schemas/OptionalReasonRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Customer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  UserList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: './users.yaml#/schemas/User' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  Customer:
    type: object
    additionalProperties: false
    required: [user, closedAt, kycSubmissionId, wallets, vaultBalances, remainingLimitAud]
    properties:
      user: { $ref: './users.yaml#/schemas/User' }
      closedAt: { type: string, format: date-time, nullable: true }
      kycSubmissionId: { type: string, format: uuid, nullable: true }
      wallets: { type: array, items: { $ref: './wallets.yaml#/schemas/Wallet' } }
      vaultBalances: { type: array, items: { $ref: '#/schemas/VaultBalance' } }
      remainingLimitAud: { $ref: './common.yaml#/schemas/Decimal' }

  VaultBalance:
    type: object
    additionalProperties: false
    required: [asset, balance]
    properties:
      asset: { $ref: './common.yaml#/schemas/Asset' }
      balance: { $ref: './common.yaml#/schemas/Decimal' }
