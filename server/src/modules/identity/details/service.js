import { isDeepStrictEqual } from 'node:util';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { normalizeIdentifier } from '../../../utils/text.js';
import { queueEmail } from '../../core/emails/service.js';
import { normalizeAddress } from '../kyc/address.js';
import { findIdentity, listAddressHistory, recordAddressChange } from '../kyc/service.js';
import { assertCanChangeDetails } from '../users/guards.js';
import { withUserLock } from '../users/service.js';
import { createDetailsError } from './errors.js';
import { insertPhoneChange, selectLatestNameChange, selectPhoneHistory } from './repository.js';
import { formatDetails } from './responses.js';

export async function getDetails(context, user) {
  const { phone, addressHistory } = await getContactHistory(context, user.id);
  const identity = user.kycStatus === 'approved' ? await findIdentity(context, user.id) : null;
  const nameChange = await selectLatestNameChange(context, user.id);
  return formatDetails({ phone, addressHistory, identity, nameChange });
}

/** Returns `{ phone, phoneHistory, addressHistory }`. The first of each history is current. */
export async function getContactHistory(context, userId) {
  const phoneHistory = await selectPhoneHistory(context, userId);
  const addressHistory = await listAddressHistory(context, userId);
  return { phone: phoneHistory[0]?.phone ?? null, phoneHistory, addressHistory };
}

/** A null `phone` removes the number. */
export function changePhone(context, { userId, phone: typedPhone }) {
  const phone = typedPhone === null ? null : normalizePhone(typedPhone);

  return withUserLock(context, userId, async (transaction, user) => {
    assertCanChangeDetails(user, { isKycRequired: false });
    const [latestChange] = await selectPhoneHistory(transaction, userId);
    if (phone !== (latestChange?.phone ?? null)) {
      await insertPhoneChange(transaction, { userId, phone });
      await queueEmail(transaction, { userId, type: 'phone_changed' });
    }
    return getDetails(transaction, user);
  });
}

export function changeAddress(context, { userId, address }) {
  return withUserLock(context, userId, async (transaction, user) => {
    assertCanChangeDetails(user);
    await replaceAddress(transaction, { userId, address });
    return getDetails(transaction, user);
  });
}

/** Changes the address of the locked `user` on behalf of staff, even while the account is frozen. */
export function correctAddress(transaction, user, { operatorId, address }) {
  assertCanChangeDetails(user, { isFrozenAllowed: true });
  return replaceAddress(transaction, { userId: user.id, address, operatorId });
}

async function replaceAddress(transaction, { userId, address: typedAddress, operatorId }) {
  const address = normalizeAddress(typedAddress);
  const { submissionId, address: currentAddress } = await findIdentity(transaction, userId);
  if (isDeepStrictEqual(address, currentAddress)) return;

  await recordAddressChange(transaction, { submissionId, address, operatorId });
  await queueEmail(transaction, { userId, type: 'address_changed' });
}

/** Returns the international format, such as +61 412 345 678. */
function normalizePhone(text) {
  const options = { defaultCountry: 'AU', extract: false };
  const phoneNumber = parsePhoneNumberFromString(normalizeIdentifier(text), options);
  if (!phoneNumber?.isValid()) throw createDetailsError('invalid_phone');
  return phoneNumber.formatInternational();
}
