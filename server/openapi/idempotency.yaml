paths:
  idempotencyKey:
    get:
      operationId: getIdempotentResult
      summary: Get the stored result of a money action
      description: Responds with 404 when no request with this key has committed.
      tags: [idempotency]
      parameters:
        - { $ref: '#/parameters/Key' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/IdempotentResult' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  idempotencyKeyCancellation:
    post:
      operationId: cancelIdempotencyKey
      summary: Cancel a money action whose outcome is unknown
      description: >-
        Returns the stored result if the action has committed. Otherwise the key is void for good,
        and a request that still arrives with it gets idempotency_key_cancelled.
      tags: [idempotency]
      parameters:
        - { $ref: '#/parameters/Key' }
      responses:
        '200':
          description: The action had committed
          content: { application/json: { schema: { $ref: '#/schemas/IdempotentResult' } } }
        '204': { description: The key is void }
        default: { $ref: './common.yaml#/responses/Error' }

parameters:
  Key:
    name: key
    in: path
    required: true
    schema: { type: string, minLength: 1, maxLength: 255 }

schemas:
  IdempotentResult:
    type: object
    additionalProperties: false
    required: [statusCode, body]
    properties:
      statusCode: { type: integer }
      body: { type: object, additionalProperties: true }
