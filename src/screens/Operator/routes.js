import { AuditLogScreen } from './AuditLogScreen';
import { ConsoleScreen } from './ConsoleScreen';
import { CustomerScreen } from './CustomerScreen';
import { CustomerTransfersScreen } from './CustomerTransfersScreen';
import { EptPriceScreen } from './EptPriceScreen';
import { InterestRateFormScreen } from './InterestRateFormScreen';
import { InterestRatesScreen } from './InterestRatesScreen';
import { KycQueueScreen } from './KycQueueScreen';
import { KycReviewScreen } from './KycReviewScreen';
import { OtcQueueScreen } from './OtcQueueScreen';
import { OtcQuoteScreen } from './OtcQuoteScreen';
import { PositionsScreen } from './PositionsScreen';
import { FlaggedTransfersScreen, StuckTransfersScreen } from './TransferQueueScreen';
import { TransferScreen } from './TransferScreen';

export const operatorRoutes = [
  { name: 'OperatorConsole', component: ConsoleScreen, path: 'operator' },
  { name: 'OperatorKycQueue', component: KycQueueScreen, path: 'operator/kyc' },
  { name: 'OperatorKycReview', component: KycReviewScreen, path: 'operator/kyc/:submissionId' },
  { name: 'OperatorFlaggedTransfers', component: FlaggedTransfersScreen, path: 'operator/flagged' },
  { name: 'OperatorStuckTransfers', component: StuckTransfersScreen, path: 'operator/stuck' },
  { name: 'OperatorTransfer', component: TransferScreen, path: 'operator/transfers/:transferId' },
  { name: 'OperatorCustomer', component: CustomerScreen, path: 'operator/customers/:customerId' },
  {
    name: 'OperatorCustomerTransfers',
    component: CustomerTransfersScreen,
    path: 'operator/customers/:customerId/transfers',
  },
  { name: 'OperatorOtcQueue', component: OtcQueueScreen, path: 'operator/otc' },
  { name: 'OperatorOtcQuote', component: OtcQuoteScreen },
  { name: 'OperatorEptPrice', component: EptPriceScreen, path: 'operator/ept-price' },
  { name: 'OperatorInterestRates', component: InterestRatesScreen, path: 'operator/rates' },
  { name: 'OperatorInterestRateForm', component: InterestRateFormScreen },
  { name: 'OperatorAuditLog', component: AuditLogScreen, path: 'operator/audit-log' },
  { name: 'OperatorPositions', component: PositionsScreen, path: 'operator/positions' },
].map((route) => ({ ...route, isOperatorRequired: true }));
