paths:
  config:
    get:
      operationId: getConfig
      summary: Get the fees, limits and legal statements
      tags: [config]
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Config' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Config:
    type: object
    additionalProperties: false
    required: [transfers, fundings, trades, orders, otc, app, legal]
    properties:
      transfers: { $ref: '#/schemas/TransferConfig' }
      fundings: { $ref: '#/schemas/FundingConfig' }
      bankDeposits:
        type: object
        additionalProperties: false
        required: [isAvailable]
        properties: { isAvailable: { type: boolean } }
      trades: { $ref: '#/schemas/TradeConfig' }
      orders: { $ref: '#/schemas/OrderConfig' }
      otc: { $ref: '#/schemas/OtcConfig' }
      app: { $ref: '#/schemas/AppConfig' }
      legal: { $ref: '#/schemas/LegalConfig' }

  TransferConfig:
    type: object
    additionalProperties: false
    required:
      - fixedFeeAud
      - feePct
      - rateMarginPct
      - minimumAud
      - maximumAud
      - rollingLimitAud
      - rollingLimitDays
      - quoteTtlSeconds
    properties:
      fixedFeeAud: { $ref: './common.yaml#/schemas/Decimal' }
      feePct: { $ref: './common.yaml#/schemas/Decimal' }
      rateMarginPct: { $ref: './common.yaml#/schemas/Decimal' }
      minimumAud: { $ref: './common.yaml#/schemas/Decimal' }
      maximumAud: { $ref: './common.yaml#/schemas/Decimal' }
      rollingLimitAud: { $ref: './common.yaml#/schemas/Decimal' }
      rollingLimitDays: { type: integer }
      quoteTtlSeconds: { type: integer }

  FundingConfig:
    type: object
    additionalProperties: false
    required: [minimumAud, maximumAud]
    properties:
      minimumAud: { $ref: './common.yaml#/schemas/Decimal' }
      maximumAud: { $ref: './common.yaml#/schemas/Decimal' }

  TradeConfig:
    type: object
    additionalProperties: false
    required: [minimumAud, spreadBps, quoteTtlSeconds, maximumPriceAgeSeconds]
    properties:
      minimumAud: { $ref: './common.yaml#/schemas/Decimal' }
      spreadBps: { type: object, description: By asset., additionalProperties: { type: integer } }
      quoteTtlSeconds: { type: integer }
      maximumPriceAgeSeconds: { type: integer }

  OrderConfig:
    type: object
    additionalProperties: false
    required: [ttlDays, maximumOpenCount]
    properties:
      ttlDays: { type: integer }
      maximumOpenCount: { type: integer }

  OtcConfig:
    type: object
    additionalProperties: false
    required: [thresholdAud, maximumPriceDeviationPct, maximumQuoteTtlSeconds, requestTtlHours]
    properties:
      thresholdAud: { $ref: './common.yaml#/schemas/Decimal' }
      maximumPriceDeviationPct: { $ref: './common.yaml#/schemas/Decimal' }
      maximumQuoteTtlSeconds: { type: integer }
      requestTtlHours: { type: integer }

  AppConfig:
    type: object
    additionalProperties: false
    required: [minimumVersion, appStoreUrl, playStoreUrl]
    properties:
      minimumVersion: { type: string, description: An older app only offers its update. }
      appStoreUrl: { type: string }
      playStoreUrl: { type: string }

  LegalConfig:
    type: object
    additionalProperties: false
    required:
      [
        privacyPolicyUrl,
        termsUrl,
        termsVersion,
        austracRegistrationNumber,
        custodianName,
        insuranceStatement,
      ]
    properties:
      privacyPolicyUrl: { type: string }
      termsUrl: { type: string }
      termsVersion: { type: string, description: Sign-up records this version as accepted. }
      austracRegistrationNumber: { type: string }
      custodianName: { type: string }
      insuranceStatement: { type: string }
