paths:
  home:
    get:
      operationId: getHome
      summary: Get everything that Home shows
      tags: [home]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Home' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  Home:
    type: object
    additionalProperties: false
    required:
      - user
      - audAvailable
      - audLocked
      - audInOrders
      - totalValueAud
      - recentRecipients
      - recentActivity
      - unreadNotificationCount
    properties:
      user: { $ref: './users.yaml#/schemas/User' }
      audAvailable: { $ref: './common.yaml#/schemas/Decimal' }
      audLocked: { $ref: './common.yaml#/schemas/Decimal' }
      audInOrders:
        allOf: [{ $ref: './common.yaml#/schemas/Decimal' }]
        description: The part of audLocked that open orders hold.
      totalValueAud:
        allOf: [{ $ref: './common.yaml#/schemas/Decimal' }]
        description: Available AUD plus the holdings, open orders and the vault at the latest prices.
      recentRecipients: { type: array, items: { $ref: './recipients.yaml#/schemas/Recipient' } }
      recentActivity:
        type: array
        items: { $ref: './activity.yaml#/schemas/Activity' }
        description: The latest 5.
      unreadNotificationCount: { type: integer }
      debt: { $ref: './fundings.yaml#/schemas/Debt' }
