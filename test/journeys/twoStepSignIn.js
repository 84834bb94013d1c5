import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from '../browser/fixtures';
import { revealKey, submitCredentials, typeAuthenticatorCode } from '../browser/securitySteps';

test('a customer turns on two-step sign-in, then needs a fresh code to sign in', async ({
  app,
  server,
  t,
}) => {
  const setupTime = new Date();
  await server.setClock(setupTime);
  const user = await server.createUser();
  await app.openAs(user, '/settings');
  await app.pressButton(/^Two-step sign-in/);
  await app.pressButton('Set up two-step sign-in');
  const secret = await revealKey({ app, t });
  await typeAuthenticatorCode({ app, t }, secret, setupTime);
  await app.pressButton('Turn on');
  await expect(app.getText(/^\w{5}-\w{5}$/)).toHaveCount(10);
  await app.pressButton("I've saved my codes");
  await expect(app.getText('10 codes left')).toBeVisible();

  await app.pressButton('Back');
  await app.pressButton('Sign out');
  await app.pressButton(t('settings.signOut.confirm'));
  await submitCredentials({ app, t }, user);
  await typeAuthenticatorCode({ app, t }, secret, setupTime);
  await app.pressButton('Verify');
  await expect(app.getText(t('errors.code_already_used'))).toBeVisible();

  const signInTime = addMinutes(setupTime, 1);
  await server.setClock(signInTime);
  await typeAuthenticatorCode({ app, t }, secret, signInTime);
  await app.pressButton('Verify');
  await expect(app.getControl('heading', 'Amina')).toBeVisible();

  await server.runJobs();
  expect(await server.listEmails()).toContainEqual(
    expect.objectContaining({ text: expect.stringContaining('Device: Browser preview') }),
  );
});
