import { getCorrection } from './service.js';

export function addCorrectionRoutes(router, context, { requireUser }) {
  router.get('/corrections/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getCorrection(context, { userId: user.id, correctionId: params.id }));
  });
}
