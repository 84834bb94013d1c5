paths:
  customers:
    get:
      operationId: searchCustomers
      summary: Find customers and transfers
      tags: [customers]
      parameters:
        - name: query
          in: query
          required: true
          description: >-
            The start of an email address, handle or wallet ID; words of a customer’s or recipient’s
            name; or a part of a reference or of a recipient’s number. Letter case, accents,
            punctuation and spacing are ignored, and symbols may be spelt out (at, dot).
          schema: { type: string, minLength: 1, maxLength: 254 }
          allowReserved: true
        - { $ref: './common.yaml#/parameters/Cursor' }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 100, default: 20 }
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
      items: { type: array, items: { $ref: '#/schemas/CustomerMatch' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
      transfer:
        allOf: [{ $ref: './transfers.yaml#/schemas/OperatorTransfer' }]
        description: Present if exactly one transfer is on the page.
      transfers:
        description: The transfers found by a reference, if any. The items include their parties.
        type: array
        items: { $ref: './transfers.yaml#/schemas/OperatorTransfer' }

  CustomerMatch:
    type: object
    additionalProperties: false
    required: [id, email, handle, legalName, kycStatus, isFrozen, closedAt, matchedText]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      email: { type: string }
      handle: { type: string }
      legalName: { type: string, nullable: true }
      kycStatus: { $ref: './common.yaml#/schemas/KycStatus' }
      isFrozen: { type: boolean }
      matchedText:
        description: The name, number or reference that matched. Null for a transfer’s payee.
        type: string
        nullable: true
      closedAt: { type: string, format: date-time, nullable: true }

  Customer:
    type: object
    additionalProperties: false
    required:
      [
        id,
        user,
        closedAt,
        kycSubmissionId,
        wallets,
        vaultBalances,
        remainingLimitAud,
        hasSecondFactor,
        paymentsReviewedUntil,
        openCases,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      user: { $ref: './users.yaml#/schemas/User' }
      closedAt: { type: string, format: date-time, nullable: true }
      kycSubmissionId: { type: string, format: uuid, nullable: true }
      wallets: { type: array, items: { $ref: './wallets.yaml#/schemas/Wallet' } }
      vaultBalances: { type: array, items: { $ref: '#/schemas/VaultBalance' } }
      remainingLimitAud: { $ref: './common.yaml#/schemas/Decimal' }
      hasSecondFactor: { type: boolean }
      paymentsReviewedUntil:
        description: Set for 24 hours after staff have changed the account.
        type: string
        format: date-time
        nullable: true
      openCases:
        description: The oldest 20.
        type: array
        items: { $ref: './cases.yaml#/schemas/CaseSummary' }

  VaultBalance:
    type: object
    additionalProperties: false
    required: [asset, balance]
    properties:
      asset: { $ref: './common.yaml#/schemas/Asset' }
      balance: { $ref: './common.yaml#/schemas/Decimal' }
