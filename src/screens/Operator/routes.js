import { AuditLogScreen } from './AuditLog/AuditLogScreen';
import { CaseQueueScreen, CustomerCasesScreen } from './Cases/CaseListScreens';
import { CaseScreen } from './Cases/CaseScreen';
import { AssignDepositScreen } from './Deposits/AssignDepositScreen';
import { ConsoleScreen } from './Console/ConsoleScreen';
import { CorrectAddressScreen, CorrectEmailScreen } from './Customers/CorrectionScreens';
import { CustomerScreen } from './Customers/CustomerScreen';
import { RecordScreen } from './Customers/RecordScreen';
import { EptPriceScreen } from './Rates/EptPriceScreen';
import { InterestRateFormScreen } from './Rates/InterestRateFormScreen';
import { InterestRatesScreen } from './Rates/InterestRatesScreen';
import { KycQueueScreen } from './Verifications/KycQueueScreen';
import { KycReviewScreen } from './Verifications/KycReviewScreen';
import { OtcQueueScreen } from './OtcDesk/OtcQueueScreen';
import { OtcQuoteScreen } from './OtcDesk/OtcQuoteScreen';
import { PositionsScreen } from './Console/PositionsScreen';
import { ReconciliationScreen } from './Reports/ReconciliationScreen';
import { TransferReportsScreen } from './Reports/TransferReportsScreen';
import { FlaggedTransfersScreen } from './Transfers/FlaggedTransfersScreen';
import { TransferScreen } from './Transfers/TransferScreen';

export const operatorRoutes = [
  { name: 'OperatorConsole', component: ConsoleScreen, path: 'operator' },
  { name: 'OperatorCaseQueue', component: CaseQueueScreen, path: 'operator/queues/:queue' },
  { name: 'OperatorCase', component: CaseScreen, path: 'operator/cases/:caseId' },
  {
    name: 'OperatorAssignDeposit',
    component: AssignDepositScreen,
    path: 'operator/cases/:caseId/assignment',
  },
  {
    name: 'OperatorCustomerCases',
    component: CustomerCasesScreen,
    path: 'operator/customers/:customerId/cases',
  },
  { name: 'OperatorKycQueue', component: KycQueueScreen, path: 'operator/kyc' },
  { name: 'OperatorKycReview', component: KycReviewScreen, path: 'operator/kyc/:submissionId' },
  { name: 'OperatorFlaggedTransfers', component: FlaggedTransfersScreen, path: 'operator/flagged' },
  { name: 'OperatorTransfer', component: TransferScreen, path: 'operator/transfers/:transferId' },
  { name: 'OperatorCustomer', component: CustomerScreen, path: 'operator/customers/:customerId' },
  {
    name: 'OperatorRecord',
    component: RecordScreen,
    path: 'operator/customers/:customerId/timeline/:eventId',
  },
  { name: 'OperatorCorrectEmail', component: CorrectEmailScreen },
  { name: 'OperatorCorrectAddress', component: CorrectAddressScreen },
  { name: 'OperatorOtcQueue', component: OtcQueueScreen, path: 'operator/otc' },
  { name: 'OperatorOtcQuote', component: OtcQuoteScreen },
  { name: 'OperatorEptPrice', component: EptPriceScreen, path: 'operator/ept-price' },
  { name: 'OperatorInterestRates', component: InterestRatesScreen, path: 'operator/rates' },
  { name: 'OperatorInterestRateForm', component: InterestRateFormScreen },
  { name: 'OperatorTransferReports', component: TransferReportsScreen, path: 'operator/reports' },
  {
    name: 'OperatorReconciliation',
    component: ReconciliationScreen,
    path: 'operator/reconciliation',
  },
  { name: 'OperatorAuditLog', component: AuditLogScreen, path: 'operator/audit-log' },
  { name: 'OperatorPositions', component: PositionsScreen, path: 'operator/positions' },
].map((route) => ({ ...route, isOperatorRequired: true }));
