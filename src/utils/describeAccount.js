/** Returns a recipient's account in one line, such as "M-Pesa · +254 712 345678". */
export function describeAccount(t, { method, providerName, formattedAccountNumber }) {
  const unbrokenNumber = formattedAccountNumber.replaceAll(' ', '\u00A0');
  return `${providerName ?? t(`common.payoutMethods.${method}`)} · ${unbrokenNumber}`;
}
