paths:
  closure:
    get:
      operationId: getClosure
      summary: List what blocks closing the account
      tags: [closure]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Closure' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  closingWithdrawal:
    post:
      operationId: createClosingWithdrawal
      summary: Withdraw the whole AUD balance to the customer’s own bank account
      description: Refused with closure_blocked, which lists them, while other blockers remain.
      tags: [closure]
      parameters: [{ $ref: './common.yaml#/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/ClosingWithdrawalRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: './transfers.yaml#/schemas/Transfer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  vaultClosure:
    post:
      operationId: closeVault
      summary: Pay accrued interest early and move every vault balance to the wallet
      tags: [closure]
      parameters: [{ $ref: './common.yaml#/parameters/IdempotencyKey' }]
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Closure' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  forfeitures:
    post:
      operationId: forfeitHoldings
      summary: Forfeit every holding worth under one cent
      tags: [closure]
      parameters: [{ $ref: './common.yaml#/parameters/IdempotencyKey' }]
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Closure' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  fundingRefunds:
    post:
      operationId: refundFundings
      summary: Refund an unapproved customer’s AUD to the cards that funded it
      tags: [closure]
      parameters: [{ $ref: './common.yaml#/parameters/IdempotencyKey' }]
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/schemas/ClosingRefundRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Closure' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Closure:
    type: object
    additionalProperties: false
    required: [canClose, blockers]
    properties:
      canClose: { type: boolean }
      blockers:
        type: array
        items: { $ref: '#/schemas/ClosureBlocker' }
        description: In the order to clear them.

  ClosureBlocker:
    type: object
    additionalProperties: false
    required: [type, action, currency, amount, valueAud, resourceId]
    properties:
      type:
        type: string
        enum:
          - aud_balance
          - asset_balance
          - vault_balance
          - unpaid_interest
          - open_transfer
          - pending_funding
          - pending_refund
          - open_order
          - open_chargeback
          - amount_owed
          - open_otc_request
          - frozen_account
      action:
        type: string
        enum:
          - withdraw
          - withdraw_last
          - refund
          - retry_refund
          - repay
          - sell
          - forfeit
          - close_vault
          - cancel_order
          - decline_otc
          - wait
          - contact_support
        description: >-
          What clears the blocker. withdraw_last becomes withdraw once no other blocker remains, and
          retry_refund follows a refund that the card processor declined. A customer whose
          verification was rejected may then also withdraw.
      currency: { type: string, nullable: true }
      amount: { $ref: './common.yaml#/schemas/NullableDecimal' }
      valueAud: { $ref: './common.yaml#/schemas/NullableDecimal' }
      resourceType:
        description: For amount_owed, the type of the resource that last added to the debt.
        type: string
        enum: [chargeback, correction]
      resourceId:
        type: string
        format: uuid
        nullable: true
        description: For aud_balance, the closing withdrawal that has just failed.

  ClosingWithdrawalRequest:
    type: object
    required: [bsb, accountNumber]
    properties:
      bsb: { type: string, minLength: 1, maxLength: 32 }
      accountNumber: { type: string, minLength: 1, maxLength: 64 }
      amountAud: { $ref: '#/schemas/ConfirmedBalance' }

  ClosingRefundRequest:
    type: object
    properties: { amountAud: { $ref: '#/schemas/ConfirmedBalance' } }

  ConfirmedBalance:
    allOf: [{ $ref: './common.yaml#/schemas/AudInput' }]
    description: The balance that the customer saw. Any other is refused with balance_changed.
