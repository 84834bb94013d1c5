paths:
  prices:
    get:
      operationId: listPrices
      summary: List the latest AUD price of each asset
      tags: [prices]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/PriceList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  history:
    get:
      operationId: getPriceHistory
      summary: List downsampled prices, oldest first
      tags: [prices]
      parameters:
        - name: asset
          in: path
          required: true
          schema: { $ref: './common.yaml#/schemas/Asset' }
        - name: range
          in: query
          schema: { type: string, enum: ['1D', '1W', '1M', '1Y'], default: '1D' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/PricePointList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  platformPrice:
    put:
      operationId: setPlatformPrice
      summary: Set the price of EPT, within its limits
      tags: [prices]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/PriceRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Price' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  platformPriceLimits:
    get:
      operationId: getPlatformPriceLimits
      summary: Get the range in which the price of EPT can be set now
      tags: [prices]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/PlatformPriceLimits' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  PriceRequest:
    type: object
    required: [aud]
    properties: { aud: { $ref: './common.yaml#/schemas/AmountInput' } }

  PlatformPriceLimits:
    type: object
    additionalProperties: false
    required: [minimumAud, maximumAud, maximumMovePct, windowHours]
    properties:
      minimumAud: { $ref: './common.yaml#/schemas/Decimal' }
      maximumAud: { $ref: './common.yaml#/schemas/Decimal' }
      maximumMovePct: { $ref: './common.yaml#/schemas/Decimal' }
      windowHours: { type: integer }

  Price:
    type: object
    additionalProperties: false
    required:
      [
        asset,
        aud,
        change24hPct,
        change24hAud,
        spreadBps,
        sparkline,
        fetchedAt,
        isPaused,
        expiresInSeconds,
      ]
    properties:
      asset: { $ref: './common.yaml#/schemas/Asset' }
      aud: { $ref: './common.yaml#/schemas/Decimal' }
      change24hPct: { $ref: './common.yaml#/schemas/Decimal' }
      change24hAud: { $ref: './common.yaml#/schemas/Decimal' }
      spreadBps: { type: integer }
      sparkline:
        type: array
        items: { $ref: './common.yaml#/schemas/Decimal' }
        description: The last 24 hours, oldest first.
      fetchedAt: { type: string, format: date-time }
      isPaused:
        type: boolean
        description: A sharp move awaits confirmation, and aud is the last accepted price.
      expiresInSeconds:
        type: integer
        description: Until the price is too old to trade on; 0 once it is, and while paused.

  PriceList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Price' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  PricePoint:
    type: object
    additionalProperties: false
    required: [aud, fetchedAt]
    properties:
      aud: { $ref: './common.yaml#/schemas/Decimal' }
      fetchedAt: { type: string, format: date-time }

  MeasuredSince:
    type: string
    format: date-time
    nullable: true
    description: Set if the stored prices start later than the range does.

  PricePointList:
    type: object
    required: [items, nextCursor, highAud, lowAud, measuredSince]
    properties:
      items: { type: array, items: { $ref: '#/schemas/PricePoint' } }
      highAud: { $ref: './common.yaml#/schemas/NullableDecimal' }
      measuredSince: { $ref: '#/schemas/MeasuredSince' }
      lowAud: { $ref: './common.yaml#/schemas/NullableDecimal' }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
