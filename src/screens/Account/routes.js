import { CardRefundDetailScreen } from './CardRefundDetailScreen';
import { CloseAccountScreen } from './CloseAccountScreen';
import { ClosureStepResultScreen } from './ClosureStepResultScreen';

export const accountRoutes = [
  { name: 'CloseAccount', component: CloseAccountScreen, path: 'close-account' },
  { name: 'ClosureStepResult', component: ClosureStepResultScreen },
  { name: 'CardRefundDetail', component: CardRefundDetailScreen, path: 'card-refunds/:refundId' },
];
