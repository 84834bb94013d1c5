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
      - hasTransfers
      - usualCountryCode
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
      hasTransfers:
        type: boolean
        description: Whether the user has ever paid for a transfer or made a withdrawal.
      usualCountryCode:
        type: string
        nullable: true
        description: Where the most of the latest 20 transfers went, or else a recipient’s country.
      nextSchedule:
        allOf: [{ $ref: './schedules.yaml#/schemas/Schedule' }]
        description: The schedule that runs next, or else a paused one. Absent without either.
      unreadNotificationCount: { type: integer }
      debt: { $ref: './fundings.yaml#/schemas/Debt' }
