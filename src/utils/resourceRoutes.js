// Each function returns the `[name, params]` of the screen that shows the resource with that ID.

export const getAlertRoute = (alertId) => ['AlertDetail', { alertId }];
export const getCardRefundRoute = (refundId) => ['CardRefundDetail', { refundId }];
export const getCaseRoute = (caseId) => ['CaseDetail', { caseId }];
export const getChargebackRoute = (chargebackId) => ['ChargebackDetail', { chargebackId }];
export const getCorrectionRoute = (correctionId) => ['CorrectionDetail', { correctionId }];
export const getDepositRoute = (depositId) => ['BankDepositDetail', { depositId }];
export const getFundingRoute = (fundingId) => ['FundingDetail', { fundingId }];
export const getInterestPaymentRoute = (paymentId) => ['InterestPaymentDetail', { paymentId }];
export const getOrderRoute = (orderId) => ['OrderDetail', { orderId }];
export const getOtcRoute = (otcRequestId) => ['OtcDetail', { otcRequestId }];
export const getScheduleRoute = (scheduleId) => ['ScheduleDetail', { scheduleId }];
export const getTradeRoute = (tradeId) => ['TradeDetail', { tradeId }];
export const getTransferRoute = (transferId) => ['TransferDetail', { transferId }];
export const getVaultMoveRoute = (moveId) => ['VaultMoveDetail', { moveId }];
