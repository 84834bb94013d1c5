import { isDeepStrictEqual } from 'node:util';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { createCommonError } from '../../../errors.js';
import { normalizeIdentifier } from '../../../utils/text.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { createCaseError } from '../../core/cases/errors.js';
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

/** Changes a verified customer's address on behalf of staff, even while the account is frozen. */
export function correctAddress(context, { operatorId, customerId, address, reason }) {
  return withUserLock(context, customerId, async (transaction, user) => {
    if (!user) throw createCommonError('not_found');
    if (user.id === operatorId) throw createCaseError('own_case');
    assertCanChangeDetails(user, { isFrozenAllowed: true });

    await replaceAddress(transaction, { userId: user.id, address, operatorId });
    await recordAuditEntry(transaction, {
      operatorId,
      action: 'address_corrected',
      customerId: user.id,
      details: { reason: reason.trim() },
    });
  });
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
