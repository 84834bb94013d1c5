paths:
  holdings:
    get:
      operationId: listHoldings
      summary: List the assets in the wallet and in open orders, with their value and gain
      tags: [holdings]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/HoldingList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Holding:
    type: object
    additionalProperties: false
    required: [asset, amount, valueAud, allocationPct, averageBuyPriceAud, gainAud, gainPct]
    properties:
      asset: { $ref: './common.yaml#/schemas/Asset' }
      amount: { $ref: './common.yaml#/schemas/Decimal' }
      valueAud: { $ref: './common.yaml#/schemas/Decimal' }
      allocationPct: { $ref: './common.yaml#/schemas/Decimal' }
      averageBuyPriceAud: { $ref: './common.yaml#/schemas/NullableDecimal' }
      gainAud: { $ref: './common.yaml#/schemas/NullableDecimal' }
      gainPct: { $ref: './common.yaml#/schemas/NullableDecimal' }

  HoldingList:
    type: object
    required: [items, nextCursor, totalValueAud, change24hAud, change24hPct, hasTraded]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Holding' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
      totalValueAud: { $ref: './common.yaml#/schemas/Decimal' }
      change24hAud: { $ref: './common.yaml#/schemas/Decimal' }
      change24hPct: { $ref: './common.yaml#/schemas/Decimal' }
      hasTraded: { type: boolean, description: False until the first trade. }
