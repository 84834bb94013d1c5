import { OtcDetailScreen } from './OtcDetailScreen';
import { OtcFormScreen } from './OtcFormScreen';
import { OtcRequestsScreen } from './OtcRequestsScreen';

export const otcRoutes = [
  { name: 'OtcRequests', component: OtcRequestsScreen, path: 'otc' },
  { name: 'OtcForm', component: OtcFormScreen, path: 'otc/new', isVerificationRequired: true },
  { name: 'OtcDetail', component: OtcDetailScreen, path: 'otc/:otcRequestId' },
];
