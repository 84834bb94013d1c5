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
          description: >-
            The start of an email address, handle or legal name, or a whole wallet ID or transfer
            reference, with or without its BOAB prefix and hyphens. Letter case and spacing are
            ignored, and symbols may be spelt out (at, dot).
          schema: { type: string, minLength: 1, maxLength: 254 }
          allowReserved: true
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/CustomerSearchResult' } } }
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
  CustomerSearchResult:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, maxItems: 20, items: { $ref: '#/schemas/CustomerMatch' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
      transfer:
        allOf: [{ $ref: './transfers.yaml#/schemas/OperatorTransfer' }]
        description: Present if the query is its reference. The items are then its parties.

  CustomerMatch:
    type: object
    additionalProperties: false
    required: [id, email, handle, legalName, kycStatus, isFrozen, closedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      email: { type: string }
      handle: { type: string }
      legalName: { type: string, nullable: true }
      kycStatus: { $ref: './common.yaml#/schemas/KycStatus' }
      isFrozen: { type: boolean }
      closedAt: { type: string, format: date-time, nullable: true }

  Customer:
    type: object
    additionalProperties: false
    required: [id, user, closedAt, kycSubmissionId, wallets, vaultBalances, remainingLimitAud]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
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
