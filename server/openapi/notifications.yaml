paths:
  notifications:
    get:
      operationId: listNotifications
      summary: List notifications, newest first
      tags: [notifications]
      parameters:
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/NotificationList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  read:
    post:
      operationId: markNotificationsRead
      summary: Mark a notification and all earlier ones as read
      tags: [notifications]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/NotificationReadRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }

  pushToken:
    put:
      operationId: setPushToken
      summary: Register the push token of this session’s device
      tags: [notifications]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/PushTokenRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: deletePushToken
      summary: Remove the push token of this session’s device
      tags: [notifications]
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  NotificationType:
    type: string
    enum:
      - transfer_paid_out
      - transfer_refunded
      - transfer_failed
      - transfer_payment_late
      - transfer_received
      - withdrawal_paid_out
      - withdrawal_refunded
      - cash_ready
      - funding_credited
      - funding_failed
      - deposit_credited
      - deposit_reversed
      - card_refund_failed
      - chargeback_opened
      - chargeback_reversed
      - correction_debited
      - correction_credited
      - chargeback_written_off
      - correction_written_off
      - kyc_approved
      - kyc_rejected
      - name_change_approved
      - name_change_rejected
      - case_replied
      - recall_opened
      - case_closed
      - otc_quoted
      - otc_declined
      - otc_expired
      - order_filled
      - order_expired
      - rate_alert_fired
      - price_alert_fired
      - recurring_buy_completed
      - schedule_balance_low
      - schedule_paused
      - schedule_skipped_balance
      - schedule_skipped_limit
      - schedule_skipped_account
      - schedule_skipped_recipient
      - schedule_skipped_rate
      - schedule_skipped_late
      - interest_paid

  Notification:
    type: object
    additionalProperties: false
    required:
      [id, type, resourceId, title, body, counterpartyName, amount, currency, isRead, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      type: { $ref: '#/schemas/NotificationType' }
      resourceId: { $ref: './common.yaml#/schemas/Id' }
      title:
        { type: string, description: In the language of Accept-Language or else of the account. }
      body: { type: string, description: In the same language as the title. }
      counterpartyName: { type: string, nullable: true }
      amount:
        allOf: [{ $ref: './common.yaml#/schemas/NullableDecimal' }]
        description: Of the transfer or interest payment. A push carries no amount or name.
      currency: { type: string, nullable: true }
      isRead: { type: boolean }
      createdAt: { type: string, format: date-time }

  NotificationList:
    type: object
    required: [items, nextCursor, unreadCount]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Notification' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
      unreadCount: { type: integer, description: Counting stops at 100. }

  NotificationReadRequest:
    type: object
    required: [lastNotificationId]
    properties:
      lastNotificationId: { $ref: './common.yaml#/schemas/Id' }

  PushTokenRequest:
    type: object
    required: [token]
    properties:
      token: { type: string, minLength: 1, maxLength: 255 }
      language:
        allOf: [{ $ref: './common.yaml#/schemas/Language' }]
        description: The language of this device’s pushes. The default is the account’s.
