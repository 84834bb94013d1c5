export const BANK_ACCOUNT = { bsb: '062-000', accountNumber: '00123456' };

export function requestWithdrawal(user, fields) {
  return user.post('/withdrawals', { ...BANK_ACCOUNT, amountAud: '100', ...fields });
}
