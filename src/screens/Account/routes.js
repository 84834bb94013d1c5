import { CardRefundDetailScreen } from './CardRefundDetailScreen';
import { CloseAccountScreen } from './CloseAccountScreen';
import { ClosingWithdrawalScreen } from './ClosingWithdrawalScreen';
import { ClosureStepResultScreen } from './ClosureStepResultScreen';

export const accountRoutes = [
  { name: 'CloseAccount', component: CloseAccountScreen, path: 'close-account' },
  { name: 'ClosingWithdrawal', component: ClosingWithdrawalScreen },
  { name: 'ClosureStepResult', component: ClosureStepResultScreen },
  { name: 'CardRefundDetail', component: CardRefundDetailScreen, path: 'card-refunds/:refundId' },
];
