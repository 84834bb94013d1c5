paths:
  payee:
    get:
      operationId: getPayee
      summary: Find a user who can receive a local transfer
      tags: [payees]
      parameters:
        - name: identifier
          in: path
          required: true
          description: A handle, a wallet ID, or the user ID of a party to an earlier transfer.
          schema: { type: string, minLength: 1, maxLength: 64 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Payee' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Payee:
    type: object
    additionalProperties: false
    required: [handle, name]
    properties:
      handle: { type: string }
      name: { type: string, description: First name and last initial. }
