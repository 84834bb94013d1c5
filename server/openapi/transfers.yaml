paths:
  transfers:
    get:
      operationId: listTransfers
      summary: List sent or received transfers, newest first
      tags: [transfers]
      parameters:
        - { name: direction, in: query, schema: { type: string, enum: [out, in], default: out } }
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/TransferList' } } }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: createTransfer
      summary: Confirm a quote, and pay for it from the wallet, by card or with its holding
      tags: [transfers]
      parameters: [{ $ref: './common.yaml#/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/TransferRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/schemas/Transfer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  transfer:
    get:
      operationId: getTransfer
      summary: Get a sent or received transfer
      tags: [transfers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Transfer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  cancellation:
    post:
      operationId: cancelTransfer
      summary: Cancel and refund a transfer that is unpaid or under review
      description: Repeating the request returns the cancelled transfer.
      tags: [transfers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/Transfer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  tracking:
    get:
      operationId: getTrackingPage
      summary: Get the page on which a recipient follows a transfer
      description: Other query parameters, which messaging apps add, are ignored.
      tags: [transfers]
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, maxLength: 64 } }
        - { name: language, in: query, schema: { type: string, enum: [en, fr] } }
      security: []
      responses:
        '200': { description: OK, content: { text/html: { schema: { type: string } } } }
        '404': { description: Unknown token, content: { text/html: { schema: { type: string } } } }
        default: { $ref: './common.yaml#/responses/Error' }
      x-eov-allow-unknown-query-parameters: true

  recipientTransfers:
    get:
      operationId: listRecipientTransfers
      summary: List the transfers to a recipient, newest first
      tags: [transfers]
      parameters:
        - { $ref: './common.yaml#/parameters/Id' }
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/TransferList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  recipientTotal:
    get:
      operationId: getRecipientTotal
      summary: Get this calendar year’s total to a recipient, without refunded transfers
      tags: [transfers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/RecipientTotal' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  operatorTransfers:
    get:
      operationId: listOperatorTransfers
      summary: List flagged or stuck transfers, or one customer’s
      tags: [transfers]
      parameters:
        - { name: status, in: query, schema: { type: string, enum: [flagged, stuck] } }
        - name: userId
          in: query
          description: Keeps the transfers that this user sent, and those to their wallet.
          schema: { $ref: './common.yaml#/schemas/Id' }
        - name: senderId
          in: query
          description: Lists only what this user sent, whatever the other filters.
          schema: { $ref: './common.yaml#/schemas/Id' }
        - { $ref: './common.yaml#/parameters/Cursor' }
        - { $ref: './common.yaml#/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorTransferList' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  operatorTransfer:
    get:
      operationId: getOperatorTransfer
      summary: Get a transfer with its review details
      tags: [transfers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorTransfer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  release:
    post:
      operationId: releaseTransfer
      summary: Release a flagged transfer at its quoted rate
      tags: [transfers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorTransfer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  refund:
    post:
      operationId: refundTransfer
      summary: Refund a flagged transfer in full
      tags: [transfers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './common.yaml#/schemas/ReasonRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorTransfer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  resolution:
    post:
      operationId: resolveTransfer
      summary: Settle a processing transfer as paid out or refunded, without the provider
      tags: [transfers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/schemas/TransferResolution' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorTransfer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  return:
    post:
      operationId: returnTransfer
      summary: Refund a paid-out transfer that the provider has returned
      tags: [transfers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: './common.yaml#/schemas/ReasonRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorTransfer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

  recheck:
    post:
      operationId: recheckTransfer
      summary: Read the payout status from the provider again
      tags: [transfers]
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      requestBody: { $ref: './common.yaml#/requestBodies/Empty' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/schemas/OperatorTransfer' } } }
        default: { $ref: './common.yaml#/responses/Error' }

schemas:
  TransferRequest:
    type: object
    required: [quoteId]
    properties:
      quoteId: { $ref: './common.yaml#/schemas/Id' }
      paymentMethod:
        description: Wallet by default. A card pays what the wallet lacks, and at least AUD 10.
        type: string
        enum: [wallet, card]
      paymentReference: { $ref: '#/schemas/PaymentReference' }

  PaymentReference:
    description: The sender’s text for the recipient, such as a student number.
    type: string
    maxLength: 35

  TransferResolution:
    type: object
    required: [outcome, reason]
    properties:
      outcome: { type: string, enum: [paid_out, refunded] }
      reason: { $ref: './common.yaml#/schemas/Reason' }

  TransferStatus: { type: string, enum: [created, processing, flagged, paid_out, failed, refunded] }

  Transfer:
    type: object
    required:
      - id
      - userId
      - quoteId
      - recipientId
      - toUserId
      - direction
      - status
      - reference
      - payoutRef
      - recipient
      - sendAud
      - feeAud
      - rate
      - receiveAmount
      - payoutCurrency
      - deliveryEstimate
      - collectionCode
      - timeline
      - createdAt
      - updatedAt
    properties:
      id: { $ref: './common.yaml#/schemas/Id' }
      userId: { $ref: './common.yaml#/schemas/Id' }
      quoteId: { type: string, format: uuid, nullable: true }
      recipientId: { type: string, format: uuid, nullable: true }
      toUserId: { type: string, format: uuid, nullable: true }
      direction: { type: string, enum: [out, in] }
      isWithdrawal: { type: boolean, description: It pays the user’s own bank account. }
      status: { $ref: '#/schemas/TransferStatus' }
      reference: { type: string, pattern: '^BOAB-[A-Z\d]{4}-[A-Z\d]{4}$' }
      paymentReference: { type: string, nullable: true }
      payoutRef: { type: string, nullable: true }
      recipient: { $ref: './quotes.yaml#/schemas/RecipientSnapshot' }
      sender:
        allOf: [{ $ref: './payees.yaml#/schemas/Payee' }]
        description: Present on a received transfer.
      sendAud: { $ref: './common.yaml#/schemas/Decimal' }
      feeAud: { $ref: './common.yaml#/schemas/Decimal' }
      rate: { $ref: './common.yaml#/schemas/Decimal' }
      receiveAmount: { $ref: './common.yaml#/schemas/Decimal' }
      typedReceiveAmount:
        allOf: [{ $ref: './common.yaml#/schemas/NullableDecimal' }]
        description: The payout amount that the sender typed, or null if they typed the AUD amount.
      payoutCurrency: { $ref: './common.yaml#/schemas/Currency' }
      deliveryEstimate: { $ref: './common.yaml#/schemas/DeliveryEstimate' }
      collectionCode: { type: string, nullable: true, description: For cash pickup. }
      agentNetwork: { type: string, nullable: true, description: Where the cash is collected. }
      failureCause:
        description: Why the payout failed.
        type: string
        enum: [account_unavailable, recipient_limit, not_collected, other, null]
        nullable: true
      trackingUrl: { type: string, nullable: true, description: The page for the recipient. }
      sourceAsset: { type: string, nullable: true, description: The holding that was sold for it. }
      sourceAmount: { $ref: './common.yaml#/schemas/NullableDecimal' }
      tradeId: { type: string, format: uuid, nullable: true }
      cardAud:
        allOf: [{ $ref: './common.yaml#/schemas/NullableDecimal' }]
        description: The part of sendAud that a card pays.
      fundingId: { type: string, format: uuid, nullable: true }
      checkoutUrl: { type: string, nullable: true, description: Not in lists. }
      funding:
        allOf: [{ $ref: './fundings.yaml#/schemas/Funding' }]
        description: The card payment, when one transfer is read.
      typicalReviewHours: { type: integer, description: When one transfer under review is read. }
      isCancellable: { type: boolean, description: Present when one such transfer is read. }
      isCancelled: { type: boolean, description: Whether the sender ended it. It is then refunded. }
      timeline: { type: array, items: { $ref: '#/schemas/TransferEvent' } }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }

  TransferEvent:
    type: object
    additionalProperties: false
    required: [status, createdAt]
    properties:
      status: { $ref: '#/schemas/TransferStatus' }
      createdAt: { type: string, format: date-time }

  TransferList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/Transfer' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }

  RecipientTotal:
    type: object
    additionalProperties: false
    required: [year, transferCount, sentAud, hasOpenTransfer]
    properties:
      year: { type: integer }
      transferCount: { type: integer }
      sentAud: { $ref: './common.yaml#/schemas/Decimal' }
      hasOpenTransfer: { type: boolean, description: Whether a transfer of any year has not ended. }

  OperatorTransfer:
    allOf:
      - { $ref: '#/schemas/Transfer' }
      - type: object
        required: [customer, hasCollectionCode, flagReason, failureReason, ageSeconds]
        properties:
          customer: { $ref: './common.yaml#/schemas/CustomerSummary' }
          hasCollectionCode: { type: boolean, description: Staff get null as the collectionCode. }
          isSenderFrozen: { type: boolean, description: Absent in a list. }
          isPayeeFrozen: { type: boolean, description: Absent in a list. }
          flagReason:
            type: string
            enum:
              [
                large_amount,
                velocity,
                sender_frozen,
                account_changed,
                new_withdrawal_account,
                closing_withdrawal,
                sanctions,
                sanctions_list_outdated,
                null,
              ]
            nullable: true
          accountHolder:
            description: For a reviewed withdrawal, the payout provider’s name for the account.
            type: object
            nullable: true
            required: [name, isMatch]
            properties:
              name: { type: string }
              isMatch: { type: boolean, description: It is the customer’s name. }
          failureReason:
            type: string
            nullable: true
            description: The provider’s reason, or the operator’s reason for a refund.
          providerResponse:
            description: The last response about the payout, or null before the first request.
            type: object
            nullable: true
            required: [status, detail, receivedAt]
            properties:
              status:
                { type: string, enum: [pending, paid_out, failed, not_found, refused, no_response] }
              detail: { type: string, nullable: true }
              receivedAt: { type: string, format: date-time }
          ageSeconds: { type: integer, description: Time in the current status. }

  OperatorTransferList:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/schemas/OperatorTransfer' } }
      nextCursor: { $ref: './common.yaml#/schemas/NextCursor' }
