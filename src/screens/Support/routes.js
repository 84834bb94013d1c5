import { AboutScreen } from './AboutScreen';
import { SupportScreen } from './SupportScreen';

export const supportRoutes = [
  { name: 'Support', component: SupportScreen, path: 'support' },
  { name: 'About', component: AboutScreen, path: 'about' },
];
