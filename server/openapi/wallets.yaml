paths:
  wallets:
    get:
      operationId: listWallets
      summary: List the AUD and asset wallets
      tags: [wallets]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/WalletList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Wallet:
    type: object
    additionalProperties: false
    required: [id, userId, currency, available, locked]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      currency: { $ref: './common.yaml#/schemas/WalletCurrency' }
      available: { $ref: './common.yaml#/schemas/Decimal' }
      locked: { $ref: './common.yaml#/schemas/Decimal' }

  WalletList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Wallet' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
