import { listCorridors } from './service.js';

export function addCorridorRoutes(router, _context, { allowAnyone }) {
  router.get('/corridors', allowAnyone, (_request, response) => {
    response.json(listCorridors());
  });
}
