import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { queryRow, sql } from '../../src/db/sql.js';
import { withTransaction } from '../../src/db/transaction.js';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from '../../src/modules/core/ledger/accounts.js';
import { postToLedger } from '../../src/modules/core/ledger/postings.js';
import { protectDocument } from '../../src/modules/identity/kyc/documents.js';
import {
  insertSubmission,
  updateSubmissionStatus,
} from '../../src/modules/identity/kyc/repository.js';
import { openVerificationCase } from '../../src/modules/identity/kyc/service.js';
import { createAuthError } from '../../src/modules/identity/sessions/errors.js';
import { hashPassword } from '../../src/modules/identity/sessions/passwordHashing.js';
import { startSession } from '../../src/modules/identity/sessions/service.js';
import { USER_COLUMNS } from '../../src/modules/identity/users/columns.js';
import { normalizeEmail, parseHandle } from '../../src/modules/identity/users/identifiers.js';
import { createUser, setKycState } from '../../src/modules/identity/users/service.js';
import { Big } from '../../src/utils/amounts.js';
import { generateCode } from '../../src/utils/randomCodes.js';

const ADDRESS = { line1: '12 Wattle Street', suburb: 'Blacktown', state: 'NSW', postcode: '2148' };
const REJECT_REASON = 'The document number could not be matched.';

// A hash names its own cost, so this one is quick to verify. The API's own hashes have the full cost.
const defaultPasswordHash = await hash(TEST_PASSWORD, { memoryCost: 8, timeCost: 1 });

/** Creates a user in the given state, without the steps that lead there. Returns `{ token, user }`. */
export async function createTestUser(context, attributes = {}) {
  const { email = `user-${randomUUID()}@boab.test`, password, language } = attributes;
  const passwordHash = password ? await hashPassword(password) : defaultPasswordHash;
  const account = { email: normalizeEmail(email), passwordHash, language };

  return withTransaction(context, async (transaction) => {
    const user = await createUser(transaction, account);
    if (!user) throw createAuthError('email_taken');
    return initializeTestUser(transaction, user, attributes);
  });
}

/** Applies `attributes` to an empty, unverified account and signs in. Returns `{ token, user }`. */
export async function initializeTestUser(context, user, attributes) {
  await setKycStatus(context, user.id, attributes);
  await creditBalances(context, user.id, attributes);
  const account = await setAccountState(context, user, attributes);
  // So an operator's session also opens the console of a production process.
  return startSession(context, account, {
    client: {},
    secondFactorVerifiedAt: context.clock.now(),
  });
}

async function setKycStatus(context, userId, { kycStatus = 'none', legalName = 'Jordan Taylor' }) {
  if (kycStatus === 'none') return;

  const document = { docType: 'passport', docNumber: generateCode(9) };
  const { id: submissionId } = await insertSubmission(context, {
    userId,
    legalName,
    dob: '1990-01-01',
    address: ADDRESS,
    ...document,
    ...protectDocument(context.config.documentEncryptionKey, document),
  });

  const reason = kycStatus === 'rejected' ? REJECT_REASON : null;
  if (kycStatus === 'pending') {
    await openVerificationCase(context, { id: submissionId, userId });
  } else {
    await updateSubmissionStatus(context, { submissionId, status: kycStatus, reason });
  }
  await setKycState(context, { userId, status: kycStatus, rejectReason: reason, legalName });
}

function creditBalances(context, userId, { balances = {} }) {
  const movements = Object.entries(balances).map(([currency, amount]) => ({
    from: currency === 'AUD' ? PLATFORM_ACCOUNTS.funding : PLATFORM_ACCOUNTS.exchange,
    to: getAvailableAccount(userId),
    currency,
    amount: new Big(String(amount)),
  }));
  return postToLedger(context, [{ type: 'opening_balance', referenceId: userId, movements }]);
}

function setAccountState(context, user, attributes) {
  const {
    role = user.role,
    handle = user.handle,
    isFrozen = false,
    isEmailConfirmed = true,
  } = attributes;
  return queryRow(
    context,
    sql`UPDATE users SET role = ${role}, handle = ${parseHandle(handle)}, is_frozen = ${isFrozen},
                         is_email_confirmed = ${isEmailConfirmed}
        WHERE id = ${user.id}
        RETURNING ${USER_COLUMNS}`,
  );
}
