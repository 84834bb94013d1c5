paths:
  positions:
    get:
      operationId: listPositions
      summary: List customer liabilities and the platform’s net position per currency
      tags: [overview]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/PositionList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Position:
    description: >-
      customerLiabilities is the sum of all wallet and vault balances. netPosition is the platform's
      own result from trades, fees, interest and forfeitures. The ledger does not record custody, so
      a negative net position in an asset is the amount that the custodian must hold. An AUD value
      is null while the asset has no price.
    type: object
    additionalProperties: false
    required: [currency, customerLiabilities, netPosition, customerLiabilitiesAud, netPositionAud]
    properties:
      currency: { $ref: './common.yaml#/schemas/WalletCurrency' }
      customerLiabilities: { $ref: './common.yaml#/schemas/Decimal' }
      netPosition: { $ref: './common.yaml#/schemas/Decimal' }
      customerLiabilitiesAud: { $ref: './common.yaml#/schemas/NullableDecimal' }
      netPositionAud: { $ref: './common.yaml#/schemas/NullableDecimal' }

  PositionList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Position' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
