paths:
  screenings:
    post:
      operationId: screenName
      summary: List the sanctions entries that a name matches, closest first
      description: It stores nothing and opens no case.
      tags: [cases]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/ScreeningRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/ScreeningMatchList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  ScreeningRequest:
    type: object
    required: [name]
    properties: { name: { type: string, maxLength: 300, pattern: '\S' } }

  ScreeningMatch:
    type: object
    additionalProperties: false
    required: [reference, listedName]
    properties:
      reference: { type: string, description: The entry’s number in the Consolidated List. }
      listedName: { type: string, description: The entry’s closest name or alias. }

  ScreeningMatchList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/ScreeningMatch' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
