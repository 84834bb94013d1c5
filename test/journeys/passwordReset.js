import { expect, test } from '../browser/fixtures';

test('a customer resets a forgotten password with an emailed code', async ({
  app,
  page,
  server,
}) => {
  const userOnOtherDevice = await server.createUser({ email: 'amina@example.com' });
  await page.goto('/');
  await app.pressButton('Sign in');
  await app.typeText('Email', 'Amina@example.com');
  await app.pressButton('Forgot password?');
  await app.pressButton('Send code');
  await expect(app.getText('Check your email')).toBeVisible();

  await server.runJobs();
  const [email] = await server.listEmails();
  await app.typeText('Code from the email', email.text.match(/\d{8}/)[0]);
  await app.typeText('New password', 'a brand new passphrase');
  await app.pressButton('Reset password');

  await expect(app.getControl('heading', 'Amina')).toBeVisible();
  await expect(userOnOtherDevice.get('/me')).rejects.toThrow('returned 401');
});
