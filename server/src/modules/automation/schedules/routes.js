import { readAttempt } from '../../core/idempotency/attempt.js';
import {
  createSchedule,
  deleteSchedule,
  editSchedule,
  getSchedule,
  listOpenSchedules,
  pauseSchedule,
  resumeSchedule,
} from './service.js';

const readKey = ({ user, params }) => ({ userId: user.id, scheduleId: params.id });

export function addScheduleRoutes(router, context, { requireUser }) {
  router.post('/schedules', requireUser, async (request, response) => {
    const attempt = readAttempt(request, 201);
    response.status(201).json(await createSchedule(context, attempt, request.body));
  });

  router.get('/schedules', requireUser, async ({ user }, response) => {
    response.json(await listOpenSchedules(context, user.id));
  });

  router.get('/schedules/:id', requireUser, async (request, response) => {
    response.json(await getSchedule(context, readKey(request)));
  });

  router.patch('/schedules/:id', requireUser, async (request, response) => {
    response.json(await editSchedule(context, readKey(request), request.body));
  });

  router.post('/schedules/:id/pause', requireUser, async (request, response) => {
    response.json(await pauseSchedule(context, readKey(request)));
  });

  router.post('/schedules/:id/resume', requireUser, async (request, response) => {
    response.json(await resumeSchedule(context, readKey(request)));
  });

  router.delete('/schedules/:id', requireUser, async (request, response) => {
    await deleteSchedule(context, readKey(request));
    response.status(204).end();
  });
}
