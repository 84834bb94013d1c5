import { AssetDetailScreen } from './AssetDetailScreen';
import { PortfolioScreen } from './PortfolioScreen';

export const marketsRoutes = [
  { name: 'AssetDetail', component: AssetDetailScreen, path: 'markets/:asset' },
  { name: 'Portfolio', component: PortfolioScreen, path: 'portfolio' },
];
