import { Router } from 'express';
import { listCorridors } from './service.js';

export function createCorridorRouter(_context, { allowAnyone }) {
  const router = Router();

  router.get('/corridors', allowAnyone, (_request, response) => {
    response.json(listCorridors());
  });

  return router;
}
