paths:
  holdings:
    get:
      operationId: listHoldings
      summary: List the assets in the wallet, the vault and open orders, with their value and gain
      tags: [holdings]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/HoldingList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  portfolio:
    get:
      operationId: getPortfolio
      summary: Get the value and return of all assets, and their history over a range
      tags: [holdings]
      parameters:
        - name: range
          in: query
          schema: { type: string, enum: ['1D', '1W', '1M', '1Y', ALL], default: '1D' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Portfolio' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Holding:
    type: object
    description: The cost and unrealised gain are null unless some units were bought or earned.
    additionalProperties: false
    required:
      [
        asset,
        amount,
        walletAmount,
        vaultAmount,
        orderAmount,
        valueAud,
        allocationPct,
        averageBuyPriceAud,
        costAud,
        gainAud,
        gainPct,
        realisedGainAud,
      ]
    properties:
      asset: { $ref: './common.yaml#/schemas/Asset' }
      amount: { $ref: './common.yaml#/schemas/Decimal' }
      walletAmount: { $ref: './common.yaml#/schemas/Decimal' }
      vaultAmount: { $ref: './common.yaml#/schemas/Decimal' }
      orderAmount: { $ref: './common.yaml#/schemas/Decimal' }
      valueAud: { $ref: './common.yaml#/schemas/Decimal' }
      allocationPct: { $ref: './common.yaml#/schemas/Decimal' }
      averageBuyPriceAud: { $ref: './common.yaml#/schemas/NullableDecimal' }
      costAud: { $ref: './common.yaml#/schemas/NullableDecimal' }
      realisedGainAud: { $ref: './common.yaml#/schemas/Decimal' }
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

  PortfolioPoint:
    type: object
    description: The gain is since the start of the range, net of purchases and sales.
    additionalProperties: false
    required: [time, valueAud, gainAud, gainPct]
    properties:
      time: { type: string, format: date-time }
      valueAud: { $ref: './common.yaml#/schemas/Decimal' }
      gainAud: { $ref: './common.yaml#/schemas/Decimal' }
      gainPct: { $ref: './common.yaml#/schemas/Decimal' }

  Portfolio:
    type: object
    description: The total return is the realised gain, the unrealised gain and the interest.
    additionalProperties: false
    required:
      [
        range,
        hasHeldAssets,
        valueAud,
        walletValueAud,
        vaultValueAud,
        orderValueAud,
        totalReturnAud,
        realisedGainAud,
        unrealisedGainAud,
        interestAud,
        points,
        measuredSince,
      ]
    properties:
      range: { type: string }
      hasHeldAssets: { type: boolean }
      valueAud: { $ref: './common.yaml#/schemas/Decimal' }
      walletValueAud: { $ref: './common.yaml#/schemas/Decimal' }
      vaultValueAud: { $ref: './common.yaml#/schemas/Decimal' }
      orderValueAud: { $ref: './common.yaml#/schemas/Decimal' }
      totalReturnAud: { $ref: './common.yaml#/schemas/Decimal' }
      realisedGainAud: { $ref: './common.yaml#/schemas/Decimal' }
      unrealisedGainAud: { $ref: './common.yaml#/schemas/Decimal' }
      interestAud: { $ref: './common.yaml#/schemas/Decimal' }
      points:
        type: array
        items: { $ref: '#/schemas/PortfolioPoint' }
        description: Oldest first, and the last is now. A time without stored prices has no point.
      measuredSince: { $ref: './prices.yaml#/schemas/MeasuredSince' }
