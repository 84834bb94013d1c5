import { listCorridors } from './service.js';

export const corridorRoutes = [
  { method: 'get', path: '/corridors', access: 'public', handle: listCorridors },
];
