import { OrderDetailScreen } from './OrderDetailScreen';
import { OrderResultScreen } from './OrderResultScreen';
import { OrdersScreen } from './OrdersScreen';

export const orderRoutes = [
  { name: 'Orders', component: OrdersScreen, path: 'orders' },
  { name: 'OrderResult', component: OrderResultScreen },
  { name: 'OrderDetail', component: OrderDetailScreen, path: 'orders/:orderId' },
];
