import { addDays } from 'date-fns/addDays';
import { hashText } from '../../../utils/hashing.js';
import { normalizeText } from '../../../utils/text.js';
import { queueEmail } from '../../core/emails/service.js';
import {
  deleteKnownClients,
  insertSignIn,
  selectDeviceSignIn,
  selectKnownClient,
  upsertKnownClients,
} from './clientRepository.js';

export { selectSignIns as listSignIns } from './clientRepository.js';

const KNOWN_CLIENT_TTL_DAYS = 365;

/** Returns the client of `request`: `{ ipAddress, deviceHash, deviceModel }`. */
export function readClient({ ip, body: { device } }) {
  return {
    ipAddress: ip,
    deviceHash: device && hashText(`device:${device.id}`),
    deviceModel: normalizeText(device?.model ?? '') || null,
  };
}

/**
 * Returns the key of a rate limit on the account with `email`. A client that the account knows has
 * its own, and all others share one, so a stranger cannot use up the owner's attempts.
 */
export async function getAccountLimitKey(context, { email, client }) {
  const known = await selectKnownClient(context, { email, clientHashes: listClientHashes(client) });
  return known ? `${email} ${known.clientHash}` : email;
}

/** Forgets every client that had the previous password, and remembers the one that set the new one. */
export async function resetKnownClients(transaction, { userId, client }) {
  await deleteKnownClients(transaction, userId);
  await rememberClient(transaction, { userId, client });
}

export async function recordSignIn(transaction, { userId, client }) {
  await insertSignIn(transaction, { userId, ...client });
  await rememberClient(transaction, { userId, client });
}

/** A client that sends no device ID is always new. */
export async function reportNewDevice(transaction, { userId, client }) {
  if (await selectDeviceSignIn(transaction, { userId, ...client })) return;
  const details = { deviceModel: client.deviceModel, time: transaction.clock.now() };
  await queueEmail(transaction, { userId, type: 'new_device', details });
}

function rememberClient(transaction, { userId, client }) {
  const expiresAt = addDays(transaction.clock.now(), KNOWN_CLIENT_TTL_DAYS);
  return upsertKnownClients(transaction, {
    userId,
    clientHashes: listClientHashes(client),
    expiresAt,
  });
}

/** The device comes first, because a stranger can share an IP address with the owner. */
function listClientHashes({ deviceHash, ipAddress }) {
  return [deviceHash, ipAddress && hashText(`ip:${ipAddress}`)].filter(Boolean);
}
