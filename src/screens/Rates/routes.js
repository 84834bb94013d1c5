import { RateScreen } from './RateScreen';

export const rateRoutes = [{ name: 'Rate', component: RateScreen, path: 'rates/:countryCode' }];
