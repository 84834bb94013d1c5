import { listPositions } from './positions.js';
import { listQueues } from './queues.js';

export const overviewRoutes = [
  { method: 'get', path: '/operator/queues', access: 'operator', handle: listQueues },
  { method: 'get', path: '/operator/positions', access: 'operator', handle: listPositions },
];
