import { enqueueJob } from '../../../jobs/queue.js';
import { renderEmail } from './rendering.js';
import { selectAddressee } from './repository.js';
import { EMAIL_TEMPLATES } from './templates/index.js';

export const SEND_EMAIL_JOB = 'send_email';

export function hasEmailTemplate(type) {
  return type in EMAIL_TEMPLATES;
}

/**
 * Queues the email `type`, in the caller's transaction if there is one. `details` has the values of
 * the template's rows, and `to` replaces the account's address.
 */
export function queueEmail(context, { userId, type, details, to }) {
  if (!hasEmailTemplate(type)) throw new Error(`No email template has the type ${type}`);
  return enqueueJob(context, SEND_EMAIL_JOB, { payload: { userId, type, details, to } });
}

/** Sends an email at once. A job calls this for a `code`, which must not be stored in the queue. */
export async function sendEmail(context, { userId, type, to, ...values }) {
  const template = EMAIL_TEMPLATES[type];
  const { email, language, isEmailConfirmed, isEmailEnabled } = await selectAddressee(
    context,
    userId,
  );
  if (!template.isSecurity && !isEmailEnabled) return;

  const address = to ?? email;
  const isConfirmed = isEmailConfirmed && address === email;
  const content = renderEmail(template, { ...values, language, isConfirmed });
  await context.gateways.mail.send({ to: address, ...content });
}
