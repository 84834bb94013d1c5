import { ReceiveScreen } from './ReceiveScreen';

export const receiveRoutes = [
  { name: 'Receive', component: ReceiveScreen, path: 'receive', isVerificationRequired: true },
];
