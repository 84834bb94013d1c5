import { checkReadiness } from './service.js';

export const healthRoutes = [
  { method: 'get', path: '/health', access: 'public', handle: () => ({ status: 'ok' }) },
  { method: 'get', path: '/ready', access: 'public', handle: checkReadiness },
];
