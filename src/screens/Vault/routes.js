import { InterestPaymentDetailScreen } from './InterestPaymentDetailScreen';
import { VaultMoveDetailScreen } from './VaultMoveDetailScreen';
import { VaultMoveResultScreen } from './VaultMoveResultScreen';
import { VaultMoveScreen } from './VaultMoveScreen';

export const vaultRoutes = [
  {
    name: 'VaultMove',
    component: VaultMoveScreen,
    path: 'vault/move',
    isVerificationRequired: true,
  },
  { name: 'VaultMoveResult', component: VaultMoveResultScreen },
  { name: 'VaultMoveDetail', component: VaultMoveDetailScreen, path: 'vault/moves/:moveId' },
  {
    name: 'InterestPaymentDetail',
    component: InterestPaymentDetailScreen,
    path: 'vault/interest/:paymentId',
  },
];
