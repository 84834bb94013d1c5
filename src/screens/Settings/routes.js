import { ChangeHandleScreen } from './ChangeHandleScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { detailsRoutes } from './Details/routes';
import { securityRoutes } from './Security/routes';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'ChangeHandle', component: ChangeHandleScreen, path: 'settings/handle' },
  { name: 'ChangePassword', component: ChangePasswordScreen, path: 'settings/password' },
  ...detailsRoutes,
  ...securityRoutes,
];
