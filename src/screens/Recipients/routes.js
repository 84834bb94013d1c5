import { RecipientDetailScreen } from './RecipientDetailScreen';
import { RecipientFormScreen } from './RecipientFormScreen';
import { RecipientsScreen } from './RecipientsScreen';

export const recipientsRoutes = [
  {
    name: 'Recipients',
    component: RecipientsScreen,
    path: 'recipients',
    isVerificationRequired: true,
  },
  {
    name: 'RecipientForm',
    component: RecipientFormScreen,
    path: 'recipients/form',
    isVerificationRequired: true,
  },
  {
    name: 'RecipientDetail',
    component: RecipientDetailScreen,
    path: 'recipients/:recipientId/transfers',
    isVerificationRequired: true,
  },
];
