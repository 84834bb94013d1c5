paths:
  statements:
    get:
      operationId: listStatements
      summary: List the financial years that have a statement, newest first
      tags: [statements]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/StatementList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  statement:
    get:
      operationId: getStatement
      summary: Download the CSV statement of a financial year
      description: >-
        One row for each event, oldest first, with Sydney dates and labels in the language of
        Accept-Language, or else of the account.
        The refund of a transfer is a row of its own, dated when the money came back. A failed or
        pending top-up has no amount or value, and a vault move has the same amount in and out.
      tags: [statements]
      parameters: [{ $ref: '#/parameters/FinancialYear' }]
      responses:
        '200': { description: OK, content: { text/csv: { schema: { type: string } } } }
        default: { $ref: './common.yaml#/responses/Error' }

parameters:
  FinancialYear:
    name: financialYear
    in: path
    required: true
    description: The year of its last day, 30 June.
    schema: { type: integer, minimum: 2000, maximum: 2200 }

schemas:
  Statement:
    type: object
    additionalProperties: false
    required: [financialYear, startDate, endDate, isCurrent]
    properties:
      financialYear: { type: integer }
      startDate: { type: string, format: date }
      endDate: { type: string, format: date }
      isCurrent: { type: boolean, description: The year has not ended. }

  StatementList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Statement' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
