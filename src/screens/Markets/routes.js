import { AssetDetailScreen } from './AssetDetailScreen';

export const marketsRoutes = [
  { name: 'AssetDetail', component: AssetDetailScreen, path: 'markets/:asset' },
];
