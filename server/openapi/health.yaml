paths:
  health:
    get:
      operationId: getHealth
      summary: Check that the process is alive
      tags: [health]
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Health' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  ready:
    get:
      operationId: getReadiness
      summary: Check that the database is reachable
      tags: [health]
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Health' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Health:
    type: object
    additionalProperties: false
    required: [status]
    properties: { status: { type: string, enum: [ok] } }
