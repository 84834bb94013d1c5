/** Starts on a filled quote, and passes the confirmation and the biometric prompt. */
export async function confirmTransfer({ app, t }) {
  await app.pressButton(t('common.continue'));
  await app.pressButton(t('common.confirm'));
  await app.authenticate();
}

/** Like confirmTransfer, for a card. Resolves to the page of the checkout. */
export async function confirmCardTransfer({ app, page, t }) {
  const [checkoutPage] = await Promise.all([
    page.waitForEvent('popup'),
    confirmTransfer({ app, t }),
  ]);
  return checkoutPage;
}
