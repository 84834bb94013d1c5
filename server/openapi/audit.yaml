paths:
  auditLog:
    get:
      operationId: listAuditEntries
      summary: List operator actions, newest first
      tags: [audit]
      parameters:
        - { name: customerId, in: query, schema: { $ref: './common.yaml#/schemas/Id' } }
        - { name: operatorId, in: query, schema: { $ref: './common.yaml#/schemas/Id' } }
        - name: topic
          in: query
          description: The first word of an action, such as transfer.
          schema: { type: string, pattern: '^[a-z]{1,20}$' }
        - { $ref: './common.yaml#/parameters/SydneyDate' }
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/AuditEntryList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  AuditEntry:
    type: object
    additionalProperties: false
    required:
      - id
      - operatorId
      - operatorEmail
      - action
      - customerId
      - customerEmail
      - resourceId
      - details
      - createdAt
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      operatorId: { $ref: './common.yaml#/schemas/Id' }
      operatorEmail: { type: string }
      action:
        type: string
        enum:
          - kyc_approved
          - kyc_rejected
          - kyc_viewed
          - funding_rechecked
          - account_signed_out
          - account_email_corrected
          - account_address_corrected
          - account_second_factor_reset
          - transfer_released
          - transfer_refunded
          - transfer_rechecked
          - transfer_resolved
          - transfer_returned
          - case_opened
          - case_resolved
          - deposit_assigned
          - account_frozen
          - account_unfrozen
          - otc_quoted
          - otc_declined
          - price_set
          - interest_rate_set
          - interest_rate_deleted
          - report_created
          - report_downloaded
          - report_reconciliation_downloaded
      customerId: { type: string, format: uuid, nullable: true }
      customerEmail: { type: string, nullable: true }
      resourceId: { type: string, nullable: true }
      details: { type: object, additionalProperties: true }
      createdAt: { type: string, format: date-time }

  AuditEntryList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/AuditEntry' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
