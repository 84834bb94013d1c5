import { screen } from '@testing-library/react-native';
import { buildApiError, buildUser } from '../../support/fixtures';
import { buildSubmission, createOperatorApp } from '../../support/operatorFixtures';
import { KENYAN_RECIPIENT } from '../../support/recipientFixtures';
import { buildSchedule } from '../../support/scheduleFixtures';
import { createSendApp, openTransfer } from '../../support/sendApp';
import { buildQuote, buildTransfer } from '../../support/sendFixtures';
import {
  createTestApp,
  mountFirstScreen,
  pressButton,
  pressControl,
  typeText,
} from '../../support/testApp';

const NEW_PASSWORD = 'a new passphrase';
const SESSION = { token: 'token-2', user: buildUser() };

/** Makes the mock API's `handler` time out once, and then respond with `body`. */
function loseFirstResponse(handler, body) {
  handler.timeoutOnce();
  handler.reply(200, body);
}

mountFirstScreen();

describe('after a lost response', () => {
  it('a password reset that succeeded signs the user in', async () => {
    const app = createTestApp({ user: null });
    app.api.onPost('/auth/password-resets/confirm').timeout();
    app.api.onPost('/auth/login').reply(200, SESSION);
    await app.open('ResetPassword', { email: 'amina@boab.test' });
    await typeText('Code from the email', '40172658');
    await typeText('New password', NEW_PASSWORD);

    await pressButton('Reset password');

    expect(screen.getByText('AUD wallet')).toBeOnTheScreen();
  });

  it('a sign-up that succeeded signs the user in', async () => {
    const app = createTestApp({ user: null });
    app.api.onPost('/auth/signup').timeout();
    app.api.onPost('/auth/login').reply(200, SESSION);
    await app.open('SignUp');
    await typeText('Email', 'amina@boab.test');
    await typeText('Password', NEW_PASSWORD);

    await pressButton('Create account');

    expect(screen.getByText('AUD wallet')).toBeOnTheScreen();
  });

  it('a sign-up that created the account continues to verification', async () => {
    const app = createTestApp({ user: null });
    const user = { ...SESSION.user, kycStatus: 'none' };
    app.api.onPost('/auth/signup').timeout();
    app.api.onPost('/auth/login').reply(200, { ...SESSION, user });
    await app.open('SignUp');
    await typeText('Email', 'amina@boab.test');
    await typeText('Password', NEW_PASSWORD);

    await pressButton('Create account');

    expect(screen.getByRole('heading', { name: 'Verification' })).toBeOnTheScreen();
  });

  it.each([
    ['succeeded', NEW_PASSWORD, /Password changed/i],
    ['had a wrong current password', 'another passphrase', /isn't your current password/],
  ])('a repeated password change that %s says so', async (_name, storedPassword, expectedText) => {
    const app = createTestApp();
    app.api.onPut('/me/password').timeout();
    await app.open('ChangePassword');
    await typeText('Current password', 'the old passphrase');
    await typeText('New password', NEW_PASSWORD);
    await pressButton('Save');
    app.api
      .onPut('/me/password')
      .reply(({ data }) =>
        JSON.parse(data).currentPassword === storedPassword
          ? [422, buildApiError('unchanged_password')]
          : [422, buildApiError('incorrect_password')],
      );

    await pressButton('Save');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('a saved recipient is reported as saved', async () => {
    const app = createSendApp();
    app.api.onPost('/recipients/name-checks').reply(200, { result: 'unavailable' });
    loseFirstResponse(app.api.onPut('/recipients/recipient-1'), KENYAN_RECIPIENT);
    await app.open('RecipientForm', { recipientId: 'recipient-1' });

    await pressButton('Save recipient');

    expect(screen.getByText('Recipient saved')).toBeOnTheScreen();
  });

  it('an edited schedule is reported as updated', async () => {
    const app = createSendApp();
    const schedule = buildSchedule();
    app.api.onGet('/estimates').reply(200, buildQuote());
    loseFirstResponse(app.api.onPatch('/schedules/schedule-1'), schedule);
    await app.open('ScheduleEdit', { schedule });

    await pressButton('Save');

    expect(screen.getByText('Schedule updated')).toBeOnTheScreen();
  });

  it('a cancelled transfer is reported as cancelled', async () => {
    const app = await openTransfer({ statuses: ['created', 'flagged'], isCancellable: true });
    loseFirstResponse(app.api.onPost('/transfers/transfer-1/cancel'), buildTransfer());
    await pressButton('Cancel transfer');

    await pressButton('Yes, cancel it');

    expect(screen.getByText('Transfer cancelled')).toBeOnTheScreen();
  });

  it('a repeated deletion says that the recipient is deleted', async () => {
    const app = createSendApp();
    app.api.onDelete('/recipients/recipient-1').timeout();
    await app.open('RecipientForm', { recipientId: 'recipient-1' });
    await pressButton('Delete recipient');
    await pressButton('Delete');
    app.api.onDelete('/recipients/recipient-1').reply(404, buildApiError('not_found'));

    await pressButton('Delete');

    expect(screen.getByText('Recipient deleted')).toBeOnTheScreen();
  });

  it.each([
    ['approved', /Identity approved/],
    ['pending', /taking too long/],
  ])('an approval that left the submission %s says so', async (status, expectedText) => {
    const app = createOperatorApp();
    const url = '/operator/kyc/submission-1';
    app.api.onGet(url).reply(200, buildSubmission());
    app.api.onPost(`${url}/approve`).timeout();
    await app.open('OperatorKycReview', { submissionId: 'submission-1' });
    app.api.onGet(url).reply(200, buildSubmission({ status }));
    await pressButton('Approve');
    await pressControl('radio', 'Electronic check');

    await pressButton('Approve identity');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('a closure that succeeded says that the account is closed', async () => {
    const app = createTestApp();
    app.api.onGet('/me/closure').reply(200, { canClose: true, blockers: [] });
    app.api.onDelete('/me').timeout();
    await app.open('CloseAccount');
    const error = buildApiError('unauthenticated', { reason: 'account_closed' });
    app.api.onGet('/me/closure').reply(401, error);
    await pressButton('Close my account');

    await pressButton('Yes, close my account');

    expect(screen.getByText(/Your account is closed/)).toBeOnTheScreen();
  });
});
