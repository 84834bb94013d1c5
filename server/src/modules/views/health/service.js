import { assertMigrated } from '../../../db/migrate.js';
import { createCommonError } from '../../../errors.js';

/** Ready means that the database responds and has every migration of this release. */
export async function checkReadiness(context) {
  try {
    await assertMigrated(context);
  } catch (error) {
    context.logger.warn({ err: error }, 'Readiness check failed');
    throw createCommonError('service_unavailable');
  }
  return { status: 'ok' };
}
