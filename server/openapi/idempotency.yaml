paths:
  idempotencyKey:
    get:
      operationId: getIdempotentResult
      summary: Get the stored result of a money action
      description: Answers 404 when no request with this key has committed.
      tags: [idempotency]
      parameters:
        - name: key
          in: path
          required: true
          schema: { type: string, minLength: 1, maxLength: 255 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/IdempotentResult' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  IdempotentResult:
    type: object
    additionalProperties: false
    required: [statusCode, body]
    properties:
      statusCode: { type: integer }
      body: { type: object, additionalProperties: true }
