paths:
  details:
    get:
      operationId: getDepositDetails
      summary: Get the bank account to pay into, and the user’s reference
      tags: [bankDeposits]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/DepositDetails' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  deposit:
    get:
      operationId: getBankDeposit
      summary: Get a credited bank deposit
      tags: [bankDeposits]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/BankDeposit' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  DepositDetails:
    type: object
    additionalProperties: false
    required: [accountName, payId, bsb, accountNumber, paymentReference]
    properties:
      accountName: { type: string }
      payId: { type: string }
      bsb: { type: string, pattern: '^\d{6}$' }
      accountNumber: { type: string }
      paymentReference: { type: string, description: The same for all of a user’s deposits. }

  BankDeposit:
    type: object
    additionalProperties: false
    required: [id, status, reference, amountAud, payerName, creditedAt, reversedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      status: { type: string, enum: [credited, reversed] }
      reference: { type: string }
      amountAud: { $ref: './common.yaml#/schemas/Decimal' }
      payerName: { type: string, nullable: true }
      creditedAt: { type: string, format: date-time }
      reversedAt: { type: string, format: date-time, nullable: true }
