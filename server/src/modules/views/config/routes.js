import { getPublicConfig } from './service.js';

export const configRoutes = [
  { method: 'get', path: '/config', access: 'public', handle: getPublicConfig },
];
