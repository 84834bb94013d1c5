import { PayeeLookupScreen } from './Quote/PayeeLookupScreen';
import { SendConfirmScreen } from './Confirm/SendConfirmScreen';
import { SendQuoteScreen } from './Quote/SendQuoteScreen';
import { TransferDetailScreen } from './Transfer/TransferDetailScreen';
import { TransferResultScreen } from './Transfer/TransferResultScreen';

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
