paths:
  vault:
    get:
      operationId: getVault
      summary: List the position and APR of each asset
      tags: [vault]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/VaultPositionList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  deposits:
    post:
      operationId: createVaultDeposit
      summary: Move an asset from the wallet to the vault
      tags: [vault]
      parameters: [{ $ref: './common.yaml#/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/VaultMoveRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/VaultMove' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  withdrawals:
    post:
      operationId: createVaultWithdrawal
      summary: Move an asset from the vault to the wallet
      tags: [vault]
      parameters: [{ $ref: './common.yaml#/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/VaultMoveRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/VaultMove' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  move:
    get:
      operationId: getVaultMove
      summary: Get a deposit or withdrawal
      tags: [vault]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/VaultMove' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  interestPayments:
    get:
      operationId: listInterestPayments
      summary: List interest payments, newest first
      tags: [vault]
      parameters:
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/InterestPaymentList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  interestPayment:
    get:
      operationId: getInterestPayment
      summary: Get an interest payment
      tags: [vault]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/InterestPayment' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  interestRates:
    get:
      operationId: listInterestRates
      summary: List the current and scheduled APRs
      tags: [vault]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/InterestRateList' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: createInterestRate
      summary: Set an APR from today or a later date
      tags: [vault]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/InterestRateRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/InterestRate' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  scheduledInterestRate:
    delete:
      operationId: deleteInterestRate
      summary: Delete an APR that has not started
      tags: [vault]
      parameters:
        - name: asset
          in: path
          required: true
          schema: { $ref: './common.yaml#/schemas/Asset' }
        - { name: effectiveFrom, in: path, required: true, schema: { type: string, format: date } }
      responses:
        '204': { description: No rate starts on that date any more. }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  VaultPosition:
    type: object
    additionalProperties: false
    required:
      [
        id,
        userId,
        asset,
        balance,
        accruedThisMonth,
        accruedThisMonthAud,
        aprPct,
        valueAud,
        walletAmount,
        walletYearlyInterestAud,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      asset: { $ref: './common.yaml#/schemas/Asset' }
      balance: { $ref: './common.yaml#/schemas/Decimal' }
      accruedThisMonth: { $ref: './common.yaml#/schemas/Decimal' }
      accruedThisMonthAud: { $ref: './common.yaml#/schemas/Decimal' }
      aprPct: { $ref: './common.yaml#/schemas/Decimal' }
      valueAud: { $ref: './common.yaml#/schemas/Decimal' }
      walletAmount: { $ref: './common.yaml#/schemas/Decimal' }
      walletYearlyInterestAud: { $ref: './common.yaml#/schemas/Decimal' }

  VaultPositionList:
    type: object
    required:
      [items, nextCursor, totalValueAud, accruedThisMonthAud, nextPaymentDate, monthlyInterest]
    properties:
      items: { type: array, items: { $ref: '#/schemas/VaultPosition' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
      totalValueAud: { $ref: './common.yaml#/schemas/Decimal' }
      accruedThisMonthAud: { $ref: './common.yaml#/schemas/Decimal' }
      nextPaymentDate: { type: string, format: date }
      monthlyInterest:
        type: array
        description: The interest paid for each of the last 12 months that had any, newest first.
        items:
          type: object
          additionalProperties: false
          required: [month, valueAud]
          properties:
            month: { type: string, description: YYYY-MM. }
            valueAud: { $ref: './common.yaml#/schemas/Decimal' }

  VaultMoveRequest:
    type: object
    required: [asset, amount]
    properties:
      asset: { $ref: './common.yaml#/schemas/Asset' }
      amount: { $ref: './common.yaml#/schemas/AmountInput' }

  VaultMove:
    type: object
    additionalProperties: false
    required: [id, userId, type, asset, amount, valueAud, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      type: { type: string, enum: [deposit, withdrawal] }
      asset: { $ref: './common.yaml#/schemas/Asset' }
      amount: { $ref: './common.yaml#/schemas/Decimal' }
      valueAud: { $ref: './common.yaml#/schemas/Decimal' }
      createdAt: { type: string, format: date-time }

  InterestPayment:
    type: object
    additionalProperties: false
    required: [id, userId, asset, amount, valueAud, periodMonth, paidAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      asset: { $ref: './common.yaml#/schemas/Asset' }
      amount: { $ref: './common.yaml#/schemas/Decimal' }
      valueAud: { $ref: './common.yaml#/schemas/Decimal' }
      periodMonth: { type: string, description: YYYY-MM. }
      paidAt: { type: string, format: date-time }

  InterestPaymentList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/InterestPayment' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  InterestRateRequest:
    type: object
    required: [asset, aprPct]
    properties:
      asset: { $ref: './common.yaml#/schemas/Asset' }
      aprPct: { type: string, pattern: '^\d{1,2}(\.\d{1,2})?$' }
      effectiveFrom: { type: string, format: date, description: Defaults to today in Sydney. }
      previousEffectiveFrom:
        type: string
        format: date
        description: The start of the scheduled rate that this one replaces.

  InterestRate:
    type: object
    additionalProperties: false
    required: [asset, aprPct, effectiveFrom]
    properties:
      asset: { $ref: './common.yaml#/schemas/Asset' }
      aprPct: { $ref: './common.yaml#/schemas/Decimal' }
      effectiveFrom: { type: string, format: date }

  InterestRateList:
    type: object
    required: [items, nextCursor, businessDate]
    properties:
      items: { type: array, items: { $ref: '#/schemas/InterestRate' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
      businessDate: { type: string, format: date, description: Today in Sydney. }
