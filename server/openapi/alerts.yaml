paths:
  alerts:
    get:
      operationId: listAlerts
      summary: List the alerts that have not fired, newest first
      tags: [alerts]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/AlertList' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: createAlert
      summary: Add a rate alert or a price alert; safe to repeat
      tags: [alerts]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/AlertRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/Alert' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  alert:
    get:
      operationId: getAlert
      summary: Get an alert
      tags: [alerts]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Alert' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: deleteAlert
      summary: Delete an alert
      tags: [alerts]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  AlertRequest:
    type: object
    oneOf: [{ required: [countryCode] }, { required: [asset] }]
    required: [target]
    properties:
      countryCode: { $ref: './common.yaml#/schemas/CountryCode' }
      asset: { $ref: './common.yaml#/schemas/Asset' }
      target:
        allOf: [{ $ref: './common.yaml#/schemas/AmountInput' }]
        description: The corridor’s rate including the margin, or the asset’s AUD price.

  Alert:
    type: object
    additionalProperties: false
    required: [id, type, currency, countryCode, direction, target, firedAt, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      type: { type: string, enum: [rate, price] }
      currency: { $ref: './common.yaml#/schemas/Currency' }
      countryCode: { type: string, nullable: true }
      direction: { type: string, enum: [above, below] }
      target: { $ref: './common.yaml#/schemas/Decimal' }
      firedAt: { type: string, format: date-time, nullable: true }
      createdAt: { type: string, format: date-time }

  AlertList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Alert' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
