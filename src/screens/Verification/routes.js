import { VerificationScreen } from './VerificationScreen';

export const verificationRoutes = [
  { name: 'Verification', component: VerificationScreen, path: 'verification' },
];
