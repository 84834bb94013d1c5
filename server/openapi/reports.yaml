paths:
  unreportedTransfers:
    get:
      operationId: listUnreportedTransfers
      summary: List the international transfers that no report has, oldest first
      tags: [reports]
      parameters:
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/UnreportedTransferList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  transferReports:
    get:
      operationId: listTransferReports
      summary: List the reports of international transfers, newest first
      tags: [reports]
      parameters:
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/TransferReportList' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: createTransferReport
      summary: Put the oldest unreported transfers, 1000 at most, in a report
      tags: [reports]
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/TransferReport' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  transferReportFile:
    get:
      operationId: getTransferReportFile
      summary: Download the CSV of a report, which never changes
      tags: [reports]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200': { description: OK, content: { text/csv: { schema: { type: string } } } }
        default: { $ref: './common.yaml#/responses/Error' }

  reconciliation:
    get:
      operationId: getReconciliation
      summary: Explain the change in customers’ funds on one date, by default today
      tags: [reports]
      parameters: [{ $ref: './common.yaml#/parameters/SydneyDate' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Reconciliation' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  reconciliationFile:
    get:
      operationId: getReconciliationFile
      summary: Download the reconciliation as CSV
      tags: [reports]
      parameters: [{ $ref: './common.yaml#/parameters/SydneyDate' }]
      responses:
        '200': { description: OK, content: { text/csv: { schema: { type: string } } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  UnreportedTransfer:
    type: object
    additionalProperties: false
    required: [id, reference, status, customer, recipient, sendAud, sentAt, dueDate, isOverdue]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      reference: { type: string }
      status: { $ref: './transfers.yaml#/schemas/TransferStatus' }
      customer: { $ref: './common.yaml#/schemas/CustomerSummary' }
      recipient: { $ref: './quotes.yaml#/schemas/RecipientSnapshot' }
      sendAud: { $ref: './common.yaml#/schemas/Decimal' }
      sentAt: { type: string, format: date-time }
      dueDate: { type: string, format: date }
      isOverdue: { type: boolean }

  UnreportedTransferList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/UnreportedTransfer' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  TransferReport:
    type: object
    additionalProperties: false
    required: [id, number, transferCount, totalAud, operatorEmail, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      number: { type: string, example: R-1042 }
      transferCount: { type: integer }
      totalAud: { $ref: './common.yaml#/schemas/Decimal' }
      operatorEmail: { type: string }
      createdAt: { type: string, format: date-time }

  TransferReportList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/TransferReport' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  Reconciliation:
    type: object
    additionalProperties: false
    required: [date, today, currencies]
    properties:
      date: { type: string, format: date }
      today: { type: string, format: date, description: The figures of this date still change. }
      currencies: { type: array, items: { $ref: '#/schemas/CurrencyReconciliation' } }

  CurrencyReconciliation:
    description: The opening balance, plus money in, less money out, is the closing balance.
    type: object
    additionalProperties: false
    required: [currency, openingBalance, lines, closingBalance]
    properties:
      currency: { $ref: './common.yaml#/schemas/Currency' }
      openingBalance: { $ref: './common.yaml#/schemas/Decimal' }
      lines:
        description: One for each platform account that has entries on the date.
        type: array
        items:
          type: object
          required: [account, amountIn, amountOut]
          properties:
            account: { type: string, example: payout }
            amountIn: { $ref: './common.yaml#/schemas/Decimal' }
            amountOut: { $ref: './common.yaml#/schemas/Decimal' }
      closingBalance: { $ref: './common.yaml#/schemas/Decimal' }
