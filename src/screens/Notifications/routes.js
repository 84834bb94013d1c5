import { NotificationsScreen } from './NotificationsScreen';

export const notificationsRoutes = [
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
];
