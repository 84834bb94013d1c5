paths:
  report:
    get:
      operationId: getCapitalGains
      summary: Get the disposals and interest income of a financial year, oldest first
      tags: [tax]
      parameters: [{ $ref: './statements.yaml#/parameters/FinancialYear' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/TaxReport' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  csv:
    get:
      operationId: getCapitalGainsCsv
      summary: Download the tax report of a financial year
      tags: [tax]
      parameters:
        - { $ref: './statements.yaml#/parameters/FinancialYear' }
        - name: layout
          in: query
          description: >-
            report has the disposals and interest, with Sydney dates and translated labels. universal
            has every trade and interest payment, in English and UTC, for crypto tax services.
          schema: { type: string, enum: [report, universal], default: report }
      responses:
        '200': { description: OK, content: { text/csv: { schema: { type: string } } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Disposal:
    type: object
    description: The units of one disposal that came from one acquisition. Dates are Sydney's.
    additionalProperties: false
    required:
      [
        id,
        type,
        resourceId,
        asset,
        amount,
        acquiredDate,
        disposedDate,
        costAud,
        proceedsAud,
        gainAud,
        isHeldOver12Months,
      ]
    properties:
      id: { type: string }
      type: { type: string, enum: [sale, swap, forfeiture] }
      resourceId: { $ref: './common.yaml#/schemas/Id' }
      asset: { $ref: './common.yaml#/schemas/Asset' }
      amount: { $ref: './common.yaml#/schemas/Decimal' }
      acquiredDate:
        type: string
        format: date
        nullable: true
        description: Null for units without a recorded acquisition, whose cost is zero.
      disposedDate: { type: string, format: date }
      costAud: { $ref: './common.yaml#/schemas/Decimal' }
      proceedsAud: { $ref: './common.yaml#/schemas/Decimal' }
      gainAud: { $ref: './common.yaml#/schemas/Decimal' }
      isHeldOver12Months: { type: boolean }

  InterestIncome:
    type: object
    additionalProperties: false
    required: [id, asset, amount, paidDate, valueAud]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      asset: { $ref: './common.yaml#/schemas/Asset' }
      amount: { $ref: './common.yaml#/schemas/Decimal' }
      valueAud: { $ref: './common.yaml#/schemas/Decimal' }
      paidDate: { type: string, format: date }

  TaxReport:
    type: object
    description: Gains are net of losses, and before any discount.
    additionalProperties: false
    required:
      [
        financialYear,
        startDate,
        endDate,
        items,
        nextCursor,
        interestPayments,
        proceedsAud,
        costAud,
        gainAud,
        shortTermGainAud,
        longTermGainAud,
        interestIncomeAud,
      ]
    properties:
      financialYear: { type: integer }
      startDate: { type: string, format: date }
      endDate: { type: string, format: date }
      items: { type: array, items: { $ref: '#/schemas/Disposal' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
      interestPayments: { type: array, items: { $ref: '#/schemas/InterestIncome' } }
      proceedsAud: { $ref: './common.yaml#/schemas/Decimal' }
      costAud: { $ref: './common.yaml#/schemas/Decimal' }
      gainAud: { $ref: './common.yaml#/schemas/Decimal' }
      shortTermGainAud: { $ref: './common.yaml#/schemas/Decimal' }
      longTermGainAud: { $ref: './common.yaml#/schemas/Decimal' }
      interestIncomeAud: { $ref: './common.yaml#/schemas/Decimal' }
