import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { queryRow, sql } from '../../src/db/sql.js';
import { withTransaction } from '../../src/db/transaction.js';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from '../../src/ledger/accounts.js';
import { postToLedger } from '../../src/ledger/postings.js';
import { createAuthError } from '../../src/modules/auth/errors.js';
import { hashPassword } from '../../src/modules/auth/passwordHashing.js';
import { startSession } from '../../src/modules/auth/service.js';
import { normalizeEmail, parseHandle } from '../../src/modules/users/identifiers.js';
import { USER_COLUMNS } from '../../src/modules/users/repository.js';
import { createUser } from '../../src/modules/users/service.js';
import { Big } from '../../src/utils/amounts.js';

const defaultPasswordHash = await hashPassword(TEST_PASSWORD);

/** Creates a user in the given state, without the steps that lead there. Returns `{ token, user }`. */
export async function createTestUser(context, attributes = {}) {
  const {
    email = `user-${randomUUID()}@boab.test`,
    password,
    language,
    balances = {},
  } = attributes;
  const passwordHash = password ? await hashPassword(password) : defaultPasswordHash;
  const account = { email: normalizeEmail(email), passwordHash, language };

  return withTransaction(context, async (transaction) => {
    const newUser = await createUser(transaction, account);
    if (!newUser) throw createAuthError('email_taken');

    const user = await setAccountState(transaction, newUser, attributes);
    await creditBalances(transaction, user.id, balances);
    return startSession(transaction, user);
  });
}

function setAccountState(context, user, attributes) {
  const {
    role = 'customer',
    kycStatus = 'none',
    legalName = kycStatus === 'none' ? null : 'Jordan Taylor',
    handle = user.handle,
    isFrozen = false,
  } = attributes;
  const rejectReason =
    kycStatus === 'rejected' ? 'The document number could not be matched.' : null;

  return queryRow(
    context,
    sql`UPDATE users
        SET role = ${role}, kyc_status = ${kycStatus}, kyc_reject_reason = ${rejectReason},
            legal_name = ${legalName}, handle = ${parseHandle(handle)}, is_frozen = ${isFrozen}
        WHERE id = ${user.id}
        RETURNING ${USER_COLUMNS}`,
  );
}

function creditBalances(context, userId, balances) {
  const movements = Object.entries(balances).map(([currency, amount]) => ({
    from: currency === 'AUD' ? PLATFORM_ACCOUNTS.funding : PLATFORM_ACCOUNTS.exchange,
    to: getAvailableAccount(userId),
    currency,
    amount: new Big(amount),
  }));
  return postToLedger(context, [{ type: 'opening_balance', referenceId: userId, movements }]);
}
