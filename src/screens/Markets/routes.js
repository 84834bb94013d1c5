import { AssetDetailScreen } from './AssetDetailScreen';
import { OperatorEptPriceScreen } from './OperatorEptPriceScreen';

export const marketsRoutes = [
  { name: 'AssetDetail', component: AssetDetailScreen, path: 'markets/:asset' },
  {
    name: 'OperatorEptPrice',
    component: OperatorEptPriceScreen,
    path: 'operator/ept-price',
    isOperatorRequired: true,
  },
];
