import { signOutDevices } from '../sessions/devices.js';
import { disableSecondFactor } from './secondFactorService.js';

// What staff can do for a customer. The caller locks the customer for a change, and audits it.

export { listSignIns } from '../sessions/clients.js';
export { listDevices, signOutDevices } from '../sessions/devices.js';
export { correctEmail } from './emailService.js';

/** For a user who has lost both the authenticator and the recovery codes. */
export async function resetSecondFactor(transaction, userId) {
  await disableSecondFactor(transaction, userId);
  await signOutDevices(transaction, { userId });
}
