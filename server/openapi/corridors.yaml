paths:
  corridors:
    get:
      operationId: listCorridors
      summary: List the destinations with their payout methods and providers
      tags: [corridors]
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/CorridorList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Corridor:
    type: object
    additionalProperties: false
    required:
      - countryCode
      - name
      - payoutCurrency
      - payoutDecimals
      - callingCode
      - exampleMobile
      - methods
      - mobileMoney
      - banks
      - bankAccountFormat
    properties:
      countryCode: { $ref: './common.yaml#/schemas/CountryCode' }
      name: { type: string }
      payoutCurrency: { $ref: './common.yaml#/schemas/Currency' }
      payoutDecimals: { type: integer }
      callingCode: { type: string }
      exampleMobile: { type: string, nullable: true }
      methods: { type: array, items: { $ref: './common.yaml#/schemas/PayoutMethod' } }
      mobileMoney: { type: array, items: { $ref: '#/schemas/Provider' } }
      banks: { type: array, items: { $ref: '#/schemas/Provider' } }
      bankAccountFormat: { $ref: '#/schemas/BankAccountFormat' }

  Provider:
    type: object
    additionalProperties: false
    required: [providerCode, name]
    properties:
      providerCode: { type: string }
      name: { type: string }
      typicalMaxAmount: { $ref: './common.yaml#/schemas/Decimal' }

  BankAccountFormat:
    type: object
    additionalProperties: false
    required: [type, minimumLength, maximumLength]
    properties:
      type: { type: string, enum: [rib, digits, alphanumeric] }
      minimumLength: { type: integer }
      maximumLength: { type: integer }
      prefix: { type: string }

  CorridorList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Corridor' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
