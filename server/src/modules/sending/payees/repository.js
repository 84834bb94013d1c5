import { queryRow, sql } from '../../../db/sql.js';
import { USER_COLUMNS } from '../../identity/users/repository.js';

export function selectUserByIdentifier(context, { handle, walletId }) {
  return queryRow(
    context,
    sql`SELECT ${USER_COLUMNS} FROM users WHERE handle = ${handle} OR wallet_id = ${walletId}`,
  );
}
