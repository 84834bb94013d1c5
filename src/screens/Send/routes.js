import { PayeeLookupScreen } from './PayeeLookupScreen';
import { SendConfirmScreen } from './SendConfirmScreen';
import { SendQuoteScreen } from './SendQuoteScreen';
import { TransferDetailScreen } from './TransferDetailScreen';
import { TransferResultScreen } from './TransferResultScreen';

export const sendRoutes = [
  {
    name: 'PayeeLookup',
    component: PayeeLookupScreen,
    path: 'payees',
    isVerificationRequired: true,
  },
  { name: 'SendQuote', component: SendQuoteScreen, path: 'send', isVerificationRequired: true },
  { name: 'SendConfirm', component: SendConfirmScreen },
  { name: 'TransferResult', component: TransferResultScreen },
  { name: 'TransferDetail', component: TransferDetailScreen, path: 'transfers/:transferId' },
];
