import { ForfeitureDetailScreen } from './ForfeitureDetailScreen';
import { StatementsScreen } from './StatementsScreen';

export const activityRoutes = [
  { name: 'Statements', component: StatementsScreen, path: 'statements' },
  { name: 'ForfeitureDetail', component: ForfeitureDetailScreen },
];
