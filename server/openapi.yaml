openapi: '3.0.3'

info:
  title: Boab API
  version: '1.0.0'
  description: >-
    Transfers from Australia to Africa, digital asset trading and an interest vault. Amounts are
    plain decimal strings. A list is { items, nextCursor }, and an error is { code, message, params
    }. Routes under /operator need the operator role.

servers:
  - { url: / }

security:
  - { bearerAuth: [] }

tags:
  - { name: auth, description: Sign-up and sessions }
  - { name: passwords, description: Password reset and change }
  - { name: users, description: The signed-in user }
  - { name: closure, description: Emptying an account before it closes }
  - { name: home, description: The Home screen }
  - { name: config, description: Fees and limits }
  - { name: wallets, description: Balances }
  - { name: security, description: The email address and two-step sign-in }
  - { name: idempotency, description: Outcomes of money actions }
  - { name: kyc, description: Identity verification }
  - { name: details, description: The user’s identity and contact details }
  - { name: help, description: Problem reports and complaints }
  - { name: fundings, description: Card top-ups }
  - { name: bankDeposits, description: Top-ups by bank transfer }
  - { name: withdrawals, description: Payments to the user’s own bank account }
  - { name: corridors, description: Destinations and payout providers }
  - { name: recipients, description: Saved recipients }
  - { name: payees, description: Other users as payees }
  - { name: estimates, description: Rates and amounts without a quote }
  - { name: schedules, description: Scheduled transfers and recurring buys }
  - { name: alerts, description: Rate and price alerts }
  - { name: quotes, description: Transfer quotes }
  - { name: transfers, description: Transfers and their review }
  - { name: prices, description: Asset prices }
  - { name: holdings, description: Asset holdings }
  - { name: trades, description: Buying and selling assets }
  - { name: orders, description: Limit and stop-loss orders }
  - { name: otc, description: Negotiated large trades }
  - { name: vault, description: Interest on assets }
  - { name: activity, description: Account history }
  - { name: statements, description: Yearly statements }
  - { name: tax, description: Capital gains and interest income }
  - { name: notifications, description: In-app and push notifications }
  - { name: customers, description: Customer support }
  - { name: audit, description: Operator actions }
  - { name: cases, description: What waits for staff }
  - { name: reports, description: International transfer reports and reconciliation }
  - { name: overview, description: Platform positions }
  - { name: health, description: Probes }

paths:
  /auth/signup: { $ref: './openapi/auth.yaml#/paths/signup' }
  /auth/login: { $ref: './openapi/auth.yaml#/paths/login' }
  /auth/login/second-factor: { $ref: './openapi/auth.yaml#/paths/secondStep' }
  /auth/logout: { $ref: './openapi/auth.yaml#/paths/logout' }
  /auth/password-resets: { $ref: './openapi/passwords.yaml#/paths/passwordResets' }
  /auth/password-resets/confirm:
    $ref: './openapi/passwords.yaml#/paths/passwordResetConfirmation'
  /me/sessions: { $ref: './openapi/auth.yaml#/paths/sessions' }
  /me/sessions/{id}: { $ref: './openapi/auth.yaml#/paths/session' }
  /me/email: { $ref: './openapi/security.yaml#/paths/email' }
  /me/email/codes: { $ref: './openapi/security.yaml#/paths/emailCodes' }
  /me/email/confirm: { $ref: './openapi/security.yaml#/paths/emailConfirmation' }
  /me/second-factor: { $ref: './openapi/security.yaml#/paths/secondFactor' }
  /me/second-factor/setup: { $ref: './openapi/security.yaml#/paths/secondFactorSetup' }
  /me/second-factor/enable: { $ref: './openapi/security.yaml#/paths/secondFactorActivation' }
  /me/second-factor/disable: { $ref: './openapi/security.yaml#/paths/secondFactorRemoval' }
  /me/second-factor/verify: { $ref: './openapi/security.yaml#/paths/secondFactorVerification' }
  /me/recovery-codes: { $ref: './openapi/security.yaml#/paths/recoveryCodes' }
  /me/password: { $ref: './openapi/passwords.yaml#/paths/password' }
  /me: { $ref: './openapi/users.yaml#/paths/me' }
  /me/closure: { $ref: './openapi/closure.yaml#/paths/closure' }
  /me/closing-withdrawal: { $ref: './openapi/closure.yaml#/paths/closingWithdrawal' }
  /me/vault-closure: { $ref: './openapi/closure.yaml#/paths/vaultClosure' }
  /me/forfeitures: { $ref: './openapi/closure.yaml#/paths/forfeitures' }
  /fundings/refunds: { $ref: './openapi/closure.yaml#/paths/fundingRefunds' }
  /home: { $ref: './openapi/home.yaml#/paths/home' }
  /config: { $ref: './openapi/config.yaml#/paths/config' }
  /wallets: { $ref: './openapi/wallets.yaml#/paths/wallets' }
  /idempotency-keys/{key}: { $ref: './openapi/idempotency.yaml#/paths/idempotencyKey' }
  /idempotency-keys/{key}/cancel:
    $ref: './openapi/idempotency.yaml#/paths/idempotencyKeyCancellation'
  /kyc: { $ref: './openapi/kyc.yaml#/paths/kyc' }
  /me/details: { $ref: './openapi/details.yaml#/paths/details' }
  /me/phone: { $ref: './openapi/details.yaml#/paths/phone' }
  /me/address: { $ref: './openapi/details.yaml#/paths/address' }
  /me/name-changes: { $ref: './openapi/details.yaml#/paths/nameChanges' }
  /account-deletion: { $ref: './openapi/details.yaml#/paths/deletionPage' }
  /cases: { $ref: './openapi/help.yaml#/paths/cases' }
  /cases/{id}: { $ref: './openapi/help.yaml#/paths/case' }
  /cases/{id}/messages: { $ref: './openapi/help.yaml#/paths/messages' }
  /me/freeze: { $ref: './openapi/help.yaml#/paths/freeze' }
  /operator/kyc: { $ref: './openapi/kyc.yaml#/paths/operatorSubmissions' }
  /operator/kyc/{id}: { $ref: './openapi/kyc.yaml#/paths/operatorSubmission' }
  /operator/kyc/{id}/approve: { $ref: './openapi/kyc.yaml#/paths/approval' }
  /operator/kyc/{id}/reject: { $ref: './openapi/kyc.yaml#/paths/rejection' }
  /fundings: { $ref: './openapi/fundings.yaml#/paths/fundings' }
  /fundings/{id}: { $ref: './openapi/fundings.yaml#/paths/funding' }
  /fundings/{id}/cancel: { $ref: './openapi/fundings.yaml#/paths/cancellation' }
  /card-refunds/{id}: { $ref: './openapi/fundings.yaml#/paths/cardRefund' }
  /chargebacks/{id}: { $ref: './openapi/fundings.yaml#/paths/chargeback' }
  /corrections/{id}: { $ref: './openapi/fundings.yaml#/paths/correction' }
  /checkout-return: { $ref: './openapi/fundings.yaml#/paths/checkoutReturn' }
  /deposit-details: { $ref: './openapi/bankDeposits.yaml#/paths/details' }
  /bank-deposits/{id}: { $ref: './openapi/bankDeposits.yaml#/paths/deposit' }
  /withdrawals: { $ref: './openapi/withdrawals.yaml#/paths/withdrawals' }
  /withdrawals/account: { $ref: './openapi/withdrawals.yaml#/paths/account' }
  /corridors: { $ref: './openapi/corridors.yaml#/paths/corridors' }
  /recipients: { $ref: './openapi/recipients.yaml#/paths/recipients' }
  /recipients/name-checks: { $ref: './openapi/recipients.yaml#/paths/nameChecks' }
  /recipients/{id}: { $ref: './openapi/recipients.yaml#/paths/recipient' }
  /recipients/{id}/transfers: { $ref: './openapi/transfers.yaml#/paths/recipientTransfers' }
  /recipients/{id}/total: { $ref: './openapi/transfers.yaml#/paths/recipientTotal' }
  /payees/{identifier}: { $ref: './openapi/payees.yaml#/paths/payee' }
  /estimates: { $ref: './openapi/estimates.yaml#/paths/estimates' }
  /rates: { $ref: './openapi/estimates.yaml#/paths/rates' }
  /alerts: { $ref: './openapi/alerts.yaml#/paths/alerts' }
  /alerts/{id}: { $ref: './openapi/alerts.yaml#/paths/alert' }
  /schedules: { $ref: './openapi/schedules.yaml#/paths/schedules' }
  /schedules/{id}: { $ref: './openapi/schedules.yaml#/paths/schedule' }
  /schedules/{id}/pause: { $ref: './openapi/schedules.yaml#/paths/pause' }
  /schedules/{id}/resume: { $ref: './openapi/schedules.yaml#/paths/resumption' }
  /quotes: { $ref: './openapi/quotes.yaml#/paths/quotes' }
  /transfers: { $ref: './openapi/transfers.yaml#/paths/transfers' }
  /transfers/{id}: { $ref: './openapi/transfers.yaml#/paths/transfer' }
  /transfers/{id}/cancel: { $ref: './openapi/transfers.yaml#/paths/cancellation' }
  /track/{token}: { $ref: './openapi/transfers.yaml#/paths/tracking' }
  /operator/transfers: { $ref: './openapi/transfers.yaml#/paths/operatorTransfers' }
  /operator/transfers/{id}: { $ref: './openapi/transfers.yaml#/paths/operatorTransfer' }
  /operator/transfers/{id}/release: { $ref: './openapi/transfers.yaml#/paths/release' }
  /operator/transfers/{id}/refund: { $ref: './openapi/transfers.yaml#/paths/refund' }
  /operator/transfers/{id}/resolve: { $ref: './openapi/transfers.yaml#/paths/resolution' }
  /operator/transfers/{id}/return: { $ref: './openapi/transfers.yaml#/paths/return' }
  /operator/transfers/{id}/recheck: { $ref: './openapi/transfers.yaml#/paths/recheck' }
  /prices: { $ref: './openapi/prices.yaml#/paths/prices' }
  /prices/{asset}/history: { $ref: './openapi/prices.yaml#/paths/history' }
  /operator/prices/EPT: { $ref: './openapi/prices.yaml#/paths/platformPrice' }
  /operator/prices/EPT/limits: { $ref: './openapi/prices.yaml#/paths/platformPriceLimits' }
  /holdings: { $ref: './openapi/holdings.yaml#/paths/holdings' }
  /portfolio: { $ref: './openapi/holdings.yaml#/paths/portfolio' }
  /trades/quotes: { $ref: './openapi/trades.yaml#/paths/tradeQuotes' }
  /trades: { $ref: './openapi/trades.yaml#/paths/trades' }
  /trades/{id}: { $ref: './openapi/trades.yaml#/paths/trade' }
  /orders: { $ref: './openapi/orders.yaml#/paths/orders' }
  /orders/{id}: { $ref: './openapi/orders.yaml#/paths/order' }
  /orders/{id}/cancel: { $ref: './openapi/orders.yaml#/paths/cancellation' }
  /otc: { $ref: './openapi/otc.yaml#/paths/otcRequests' }
  /otc/{id}: { $ref: './openapi/otc.yaml#/paths/otcRequest' }
  /otc/{id}/accept: { $ref: './openapi/otc.yaml#/paths/acceptance' }
  /otc/{id}/decline: { $ref: './openapi/otc.yaml#/paths/decline' }
  /operator/otc: { $ref: './openapi/otc.yaml#/paths/operatorOtcRequests' }
  /operator/otc/{id}: { $ref: './openapi/otc.yaml#/paths/operatorOtcRequest' }
  /operator/otc/{id}/quote: { $ref: './openapi/otc.yaml#/paths/operatorQuote' }
  /operator/otc/{id}/decline: { $ref: './openapi/otc.yaml#/paths/operatorDecline' }
  /vault: { $ref: './openapi/vault.yaml#/paths/vault' }
  /vault/deposits: { $ref: './openapi/vault.yaml#/paths/deposits' }
  /vault/withdrawals: { $ref: './openapi/vault.yaml#/paths/withdrawals' }
  /vault/moves/{id}: { $ref: './openapi/vault.yaml#/paths/move' }
  /vault/interest-payments: { $ref: './openapi/vault.yaml#/paths/interestPayments' }
  /vault/interest-payments/{id}: { $ref: './openapi/vault.yaml#/paths/interestPayment' }
  /operator/interest-rates: { $ref: './openapi/vault.yaml#/paths/interestRates' }
  /operator/interest-rates/{asset}/{effectiveFrom}:
    $ref: './openapi/vault.yaml#/paths/scheduledInterestRate'
  /activity: { $ref: './openapi/activity.yaml#/paths/activity' }
  /statements: { $ref: './openapi/statements.yaml#/paths/statements' }
  /statements/{financialYear}: { $ref: './openapi/statements.yaml#/paths/statement' }
  /capital-gains/{financialYear}: { $ref: './openapi/tax.yaml#/paths/report' }
  /capital-gains/{financialYear}/csv: { $ref: './openapi/tax.yaml#/paths/csv' }
  /notifications: { $ref: './openapi/notifications.yaml#/paths/notifications' }
  /notifications/read: { $ref: './openapi/notifications.yaml#/paths/read' }
  /me/push-token: { $ref: './openapi/notifications.yaml#/paths/pushToken' }
  /operator/customers: { $ref: './openapi/customers.yaml#/paths/customers' }
  /operator/customers/{id}: { $ref: './openapi/customers.yaml#/paths/customer' }
  /operator/customers/{id}/freeze: { $ref: './openapi/customers.yaml#/paths/freeze' }
  /operator/customers/{id}/unfreeze: { $ref: './openapi/customers.yaml#/paths/unfreeze' }
  /operator/customers/{id}/identity: { $ref: './openapi/customerSupport.yaml#/paths/identity' }
  /operator/customers/{id}/timeline: { $ref: './openapi/customerSupport.yaml#/paths/timeline' }
  /operator/customers/{id}/timeline/{eventId}:
    { $ref: './openapi/customerSupport.yaml#/paths/timelineRecord' }
  /operator/customers/{id}/devices: { $ref: './openapi/customerSupport.yaml#/paths/devices' }
  /operator/customers/{id}/notes: { $ref: './openapi/customerSupport.yaml#/paths/notes' }
  /operator/customers/{id}/sign-out: { $ref: './openapi/customerSupport.yaml#/paths/signOut' }
  /operator/customers/{id}/correct-email:
    { $ref: './openapi/customerSupport.yaml#/paths/emailCorrection' }
  /operator/customers/{id}/correct-address:
    { $ref: './openapi/customerSupport.yaml#/paths/addressCorrection' }
  /operator/customers/{id}/reset-second-factor:
    { $ref: './openapi/customerSupport.yaml#/paths/secondFactorReset' }
  /operator/transfers/{id}/recall: { $ref: './openapi/customerSupport.yaml#/paths/recall' }
  /operator/fundings/{id}/recheck: { $ref: './openapi/customerSupport.yaml#/paths/fundingRecheck' }
  /operator/audit-log: { $ref: './openapi/audit.yaml#/paths/auditLog' }
  /operator/screenings: { $ref: './openapi/screenings.yaml#/paths/screenings' }
  /operator/queues: { $ref: './openapi/cases.yaml#/paths/queues' }
  /operator/cases: { $ref: './openapi/cases.yaml#/paths/cases' }
  /operator/cases/{id}: { $ref: './openapi/cases.yaml#/paths/case' }
  /operator/cases/{id}/notes: { $ref: './openapi/cases.yaml#/paths/notes' }
  /operator/cases/{id}/replies: { $ref: './openapi/cases.yaml#/paths/replies' }
  /operator/cases/{id}/resolve: { $ref: './openapi/cases.yaml#/paths/resolution' }
  /operator/suspicious-matters: { $ref: './openapi/cases.yaml#/paths/suspiciousMatters' }
  /operator/unreported-transfers: { $ref: './openapi/reports.yaml#/paths/unreportedTransfers' }
  /operator/transfer-reports: { $ref: './openapi/reports.yaml#/paths/transferReports' }
  /operator/transfer-reports/{id}/file: { $ref: './openapi/reports.yaml#/paths/transferReportFile' }
  /operator/reconciliation: { $ref: './openapi/reports.yaml#/paths/reconciliation' }
  /operator/reconciliation/file: { $ref: './openapi/reports.yaml#/paths/reconciliationFile' }
  /operator/positions: { $ref: './openapi/overview.yaml#/paths/positions' }
  /health: { $ref: './openapi/health.yaml#/paths/health' }
  /ready: { $ref: './openapi/health.yaml#/paths/ready' }

components:
  securitySchemes: { bearerAuth: { type: http, scheme: bearer } }
