import { AlertDetailScreen } from './AlertDetailScreen';
import { PriceAlertScreen, RateAlertScreen } from './AlertFormScreens';

export const alertRoutes = [
  { name: 'RateAlert', component: RateAlertScreen, path: 'rates/:countryCode/alert' },
  { name: 'PriceAlert', component: PriceAlertScreen, path: 'price-alert' },
  { name: 'AlertDetail', component: AlertDetailScreen, path: 'alerts/:alertId' },
];
