paths:
  withdrawals:
    post:
      operationId: createWithdrawal
      summary: Withdraw AUD to the user’s own bank account
      tags: [withdrawals]
      parameters: [{ $ref: './common.yaml#/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/WithdrawalRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: './transfers.yaml#/schemas/Transfer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  account:
    get:
      operationId: getWithdrawalAccount
      summary: Get the account of the latest withdrawal that was not refunded
      tags: [withdrawals]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/RememberedAccount' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  WithdrawalRequest:
    type: object
    required: [bsb, accountNumber, amountAud]
    properties:
      bsb: { type: string, minLength: 1, maxLength: 32 }
      accountNumber: { type: string, minLength: 1, maxLength: 64 }
      amountAud: { $ref: './common.yaml#/schemas/AudInput' }

  RememberedAccount:
    type: object
    additionalProperties: false
    required: [account]
    properties:
      account:
        type: object
        nullable: true
        additionalProperties: false
        required: [bsb, accountNumber, isReviewed]
        properties:
          bsb: { type: string }
          accountNumber: { type: string }
          isReviewed: { type: boolean, description: Staff have released a withdrawal to it. }
