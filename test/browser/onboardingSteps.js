export async function fillVerificationForm({ app, page, t }) {
  await app.typeText(t('verification.legalName.label'), 'Amina Okello');
  await app.pressButton(t('verification.dob.label'));
  await page.locator('input[type="date"]').fill('1990-01-01');
  await app.pressButton('OK');
  await app.typeText(t('verification.line1.label'), '12 Wattle Street');
  await app.typeText(t('verification.suburb.label'), 'Blacktown');
  await app.typeText(t('verification.postcode.label'), '2148');
  await app.pressButton(t('verification.state.label'));
  await app.selectOption(/^NSW/);
  await waitForSheetToClose(app);
  await app.typeText(t('verification.document.passport.issuer'), 'Kenya');
  await app.typeText(t('verification.document.passport.number'), 'PA1234567');
}

export async function submitVerification({ app, page, t }) {
  await fillVerificationForm({ app, page, t });
  await app.pressButton(t('verification.form.submit'));
  await app.getControl('heading', t('verification.pending.title')).waitFor();
}

/** Starts on the Fund wallet screen, and returns the page of the fake checkout. */
export async function openCheckout({ app, page, t }, amountAud) {
  await app.typeText(t('funding.form.amount'), amountAud);
  const [checkoutPage] = await Promise.all([
    page.waitForEvent('popup'),
    app.pressButton(t('funding.form.pay')),
  ]);
  return checkoutPage;
}

/** Presses `buttonName` in the fake checkout, and lets the server read the outcome. */
export async function completeCheckout({ checkoutPage, server }, buttonName) {
  await Promise.all([
    checkoutPage.waitForResponse(/checkout-return/),
    checkoutPage.getByRole('button', { name: buttonName }).click({ noWaitAfter: true }),
  ]);
  await checkoutPage.close();
  await server.runJobs();
}

export async function payByCard({ app, page, server, t }, amountAud) {
  const checkoutPage = await openCheckout({ app, page, t }, amountAud);
  await completeCheckout({ checkoutPage, server }, /^Pay/);
  await app.getText(t('funding.succeeded.title')).waitFor();
}

/** Starts on the Recipients screen, and ends on the filled form. */
export async function fillKenyanRecipient({ app, t }) {
  await app.pressButton(t('recipients.list.add'));
  await app.pressButton(t('recipients.country.label'));
  await app.selectOption(/^Kenya/);
  const fields = {
    provider: 'M-Pesa',
    number: '0712 345 678',
    name: 'Grace Wanjiru',
    town: 'Kisumu',
  };
  await fillMobileRecipient({ app, t }, fields);
}

/** Starts on a recipient form that has its country. */
export async function fillMobileRecipient({ app, t }, { provider, number, name, town }) {
  await app.pressButton(t('recipients.provider.mobile_money.label'));
  await app.selectOption(provider);
  await waitForSheetToClose(app);
  await app.typeText(t('recipients.number.mobile.label'), number);
  await app.typeText(t('recipients.name.label'), name);
  await app.typeText(t('recipients.town.label'), town);
  await app.pressButton(t('recipients.purpose.label'));
  await app.selectOption(t('recipients.purpose.options.family_support'));
  await waitForSheetToClose(app);
}

export async function addKenyanRecipient({ app, t }) {
  await fillKenyanRecipient({ app, t });
  await app.pressButton(t('recipients.form.save'));
  await app.getButton(t('recipients.list.details', { name: 'Grace Wanjiru' })).waitFor();
}

// A sheet traps the focus until it has faded out, so text typed before then would be lost.
export function waitForSheetToClose(app) {
  return app.getControl('dialog').waitFor({ state: 'hidden' });
}
