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
      summary: Mark every notification as read
      tags: [notifications]
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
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
      - transfer_received
      - kyc_approved
      - kyc_rejected
      - otc_quoted
      - interest_paid

  Notification:
    type: object
    additionalProperties: false
    required: [id, type, resourceId, title, body, isRead, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      type: { $ref: '#/schemas/NotificationType' }
      resourceId: { $ref: './common.yaml#/schemas/Id' }
      title: { type: string, description: In the user’s language. }
      body: { type: string, description: In the user’s language. }
      isRead: { type: boolean }
      createdAt: { type: string, format: date-time }

  NotificationList:
    type: object
    required: [items, nextCursor, unreadCount]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Notification' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
      unreadCount: { type: integer }

  PushTokenRequest:
    type: object
    required: [token]
    properties: { token: { type: string, minLength: 1, maxLength: 255 } }
