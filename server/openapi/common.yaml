parameters:
  Id: { name: id, in: path, required: true, schema: { $ref: '#/schemas/Id' } }

  Cursor:
    name: cursor
    in: query
    description: The nextCursor of the previous page.
    schema: { type: string, pattern: '^\d{1,15}$' }

  Limit:
    name: limit
    in: query
    schema: { type: integer, minimum: 1, maximum: 100, default: 50 }

  SydneyDate:
    name: date
    in: query
    description: A date in Sydney.
    schema: { type: string, format: date, pattern: '^2' }

  IdempotencyKey:
    name: Idempotency-Key
    in: header
    required: true
    description: >-
      Scoped to the user. A repeat returns the original result; the same key with another request
      is refused.
    schema: { type: string, minLength: 1, maxLength: 255 }
  OptionalIdempotencyKey:
    name: Idempotency-Key
    in: header
    description: As on a money action. Without it, each request creates a record.
    schema: { type: string, minLength: 1, maxLength: 255 }

requestBodies:
  Empty:
    description: No body, or an empty object.
    required: false
    content: { application/json: { schema: { type: object } } }

responses:
  Error:
    description: >-
      400 malformed input, 401 no session, 403 not permitted, 404 unknown or another user’s
      resource, 409 or 422 broken business rule, 429 rate limit, 503 dependency unavailable.
    content: { application/json: { schema: { $ref: '#/schemas/Error' } } }

schemas:
  Error:
    type: object
    required: [code, message, params]
    properties:
      code: { type: string, description: Stable identifier that clients translate. }
      message: { type: string, description: English text for the user. }
      params:
        description: >-
          The values in the message. `field` names the request field at fault, and `fieldErrors`
          lists the `code` and `params` of each one where a request reports several.
        type: object
        additionalProperties: true

  Id: { type: string, format: uuid }

  NextCursor: { description: Null on the last page., type: string, nullable: true }

  Decimal:
    description: A number in a response, never in exponent notation.
    type: string
    pattern: '^-?\d+(\.\d+)?$'

  NullableDecimal: { type: string, nullable: true, pattern: '^-?\d+(\.\d+)?$' }

  AudInput:
    description: An AUD amount in a request.
    type: string
    pattern: '^\d{1,12}(\.\d{1,2})?$'

  AmountInput:
    description: An amount or price in a request. The server checks the decimals of its currency.
    type: string
    pattern: '^\d{1,12}(\.\d{1,8})?$'

  Asset: { type: string, enum: [BTC, ETH, XRP, BCH, USDT, EPT] }

  WalletCurrency: { type: string, enum: [AUD, BTC, ETH, XRP, BCH, USDT, EPT] }

  Currency:
    description: AUD, an asset or a payout currency.
    type: string
    pattern: '^[A-Z]{3,4}$'

  CountryCode: { type: string, pattern: '^[A-Z]{2}$' }

  PayoutMethod: { type: string, enum: [mobile_money, bank, cash] }

  DeliveryEstimate: { type: string, enum: [instant, minutes, same_day, one_to_two_business_days] }

  Side: { type: string, enum: [buy, sell] }

  Language: { type: string, enum: [en, fr] }

  KycStatus: { type: string, enum: [none, pending, approved, rejected] }

  EmailInput:
    description: Trimmed and compared without regard to case.
    type: string
    maxLength: 254
    pattern: '^[\s\p{Cf}]*[^\s\p{C}@<>(),;:"]+@[\p{L}\p{M}\d-]+(\.[\p{L}\p{M}\d-]+)+[\s\p{Cf}]*$'

  NewPassword: { type: string, minLength: 10, maxLength: 128 }

  CurrentPassword: { type: string, minLength: 1, maxLength: 128 }

  Reason: { type: string, maxLength: 500, pattern: '\S' }

  ReasonRequest:
    type: object
    required: [reason]
    properties: { reason: { $ref: '#/schemas/Reason' } }

  OptionalReasonRequest: { type: object, properties: { reason: { $ref: '#/schemas/Reason' } } }

  CustomerSummary:
    description: Identifies a customer in an operator response.
    type: object
    additionalProperties: false
    required: [id, email, handle, legalName, language]
    properties:
      id: { $ref: '#/schemas/Id' }
      email: { type: string }
      handle: { type: string }
      legalName: { type: string, nullable: true }
      language: { $ref: '#/schemas/Language' }
