paths:
  schedules:
    get:
      operationId: listSchedules
      summary: List the active schedules, soonest first, and then the paused ones
      tags: [schedules]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/ScheduleList' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: createSchedule
      summary: Schedule transfers or buys from the wallet, at 9:00 Sydney time
      tags: [schedules]
      parameters:
        - { $ref: './common.yaml#/parameters/OptionalIdempotencyKey' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/ScheduleRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/Schedule' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  schedule:
    get:
      operationId: getSchedule
      summary: Get a schedule and its latest occurrences
      tags: [schedules]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Schedule' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    patch:
      operationId: editSchedule
      summary: Change the amount or the dates of a schedule
      tags: [schedules]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/ScheduleChanges' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Schedule' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: deleteSchedule
      summary: End a schedule; safe to repeat
      tags: [schedules]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: './common.yaml#/responses/Error' }

  pause:
    post:
      operationId: pauseSchedule
      summary: Pause a schedule; safe to repeat
      tags: [schedules]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Schedule' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  resumption:
    post:
      operationId: resumeSchedule
      summary: Resume a schedule from its next future date; safe to repeat
      tags: [schedules]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Schedule' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  ScheduleType: { type: string, enum: [transfer, buy] }

  Frequency: { type: string, enum: [once, weekly, fortnightly, monthly] }

  ScheduleRequest:
    description: A transfer has the fields of a quote, and a buy has asset and amountAud.
    type: object
    required: [type, frequency, startDate]
    properties:
      type: { $ref: '#/schemas/ScheduleType' }
      frequency: { $ref: '#/schemas/Frequency' }
      startDate: { type: string, format: date }
      recipientId: { $ref: './common.yaml#/schemas/Id' }
      handle: { type: string, minLength: 1, maxLength: 64 }
      paymentReference: { $ref: './transfers.yaml#/schemas/PaymentReference' }
      asset: { $ref: './common.yaml#/schemas/Asset' }
      sendAud: { $ref: './common.yaml#/schemas/AudInput' }
      receiveAmount: { $ref: './common.yaml#/schemas/AmountInput' }
      amountAud: { $ref: './common.yaml#/schemas/AudInput' }

  ScheduleChanges:
    description: A new frequency without a startDate counts from the next date.
    type: object
    properties:
      frequency: { $ref: '#/schemas/Frequency' }
      startDate: { type: string, format: date }
      sendAud: { $ref: './common.yaml#/schemas/AudInput' }
      receiveAmount: { $ref: './common.yaml#/schemas/AmountInput' }
      amountAud: { $ref: './common.yaml#/schemas/AudInput' }

  Schedule:
    type: object
    additionalProperties: false
    required:
      [
        id,
        userId,
        type,
        frequency,
        startDate,
        status,
        statusReason,
        nextDate,
        nextRunAt,
        recipientId,
        paymentReference,
        asset,
        sendAud,
        receiveAmount,
        amountAud,
        currency,
        createdAt,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      type: { $ref: '#/schemas/ScheduleType' }
      frequency: { $ref: '#/schemas/Frequency' }
      startDate: { type: string, format: date }
      status: { type: string, enum: [active, paused, ended] }
      statusReason:
        type: string
        nullable: true
        enum: [recipient_changed, recipient_deleted, account_closed, deleted, finished, null]
      nextDate: { type: string, format: date, nullable: true, description: In Sydney. }
      nextRunAt: { type: string, format: date-time, nullable: true }
      recipientId: { type: string, format: uuid, nullable: true }
      recipient:
        allOf: [{ $ref: './quotes.yaml#/schemas/RecipientSnapshot' }]
        description: Absent for a buy.
      paymentReference: { type: string, nullable: true }
      asset: { type: string, nullable: true }
      sendAud: { $ref: './common.yaml#/schemas/NullableDecimal' }
      receiveAmount: { $ref: './common.yaml#/schemas/NullableDecimal' }
      amountAud: { $ref: './common.yaml#/schemas/NullableDecimal' }
      currency:
        allOf: [{ $ref: './common.yaml#/schemas/Currency' }]
        description: Of the one amount that is not null.
      createdAt: { type: string, format: date-time }
      upcomingDate:
        type: string
        format: date
        nullable: true
        description: The first future date, whatever the status. Only GET /schedules/{id} has it.
      occurrences:
        type: array
        items: { $ref: '#/schemas/Occurrence' }
        description: The latest 12, newest first. Only GET /schedules/{id} has them.

  Occurrence:
    type: object
    additionalProperties: false
    required: [date, resourceId, skipReason]
    properties:
      date: { type: string, format: date }
      resourceId:
        { type: string, format: uuid, nullable: true, description: The transfer or trade. }
      skipReason:
        type: string
        nullable: true
        enum: [balance, limit, account, recipient, rate, late, null]

  ScheduleList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Schedule' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
