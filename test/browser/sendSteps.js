/** Starts on a filled quote, and passes the confirmation and the biometric prompt. */
export async function confirmTransfer({ app, t }) {
  await app.pressButton(t('common.continue'));
  await app.pressButton(t('common.confirm'));
  await app.authenticate();
}
