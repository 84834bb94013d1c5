import { captureQueryStates } from '../browser/captureQueryStates';
import { test } from '../browser/fixtures';
import { fillVerificationForm } from '../browser/onboardingSteps';

async function decideSubmission(operator, action, body) {
  const { items } = await operator.get('/operator/kyc');
  await operator.post(`/operator/kyc/${items[0].id}/${action}`, body);
}

test('verification', async ({ app, page, server, t, captureScreen }) => {
  const operator = await server.createOperator();
  await app.openAs(await server.createUser({ kycStatus: 'none' }), '/verification');
  await captureScreen('verification-form-empty');

  await app.pressButton(t('verification.form.submit'));
  await captureScreen('verification-form-errors');

  await fillVerificationForm({ app, page, t });
  await app.setOnline(false);
  await captureScreen('verification-form-offline');

  await app.setOnline(true);
  await app.pressButton(t('verification.form.submit'));
  await app.getText(t('verification.summary.submittedAt')).waitFor();
  await captureScreen('verification-pending');

  await decideSubmission(operator, 'reject', {
    reason: "The passport number doesn't match this name and date of birth.",
  });
  await app.getText(t('verification.rejected.reason')).waitFor();
  await captureScreen('verification-rejected');

  await app.pressButton(t('verification.rejected.resubmit'));
  await app.typeText(t('verification.document.passport.number'), 'PA7654321');
  await captureScreen('verification-form-filled');

  await app.pressButton(t('verification.form.submit'));
  await app.getText(t('verification.pending.title')).waitFor();
  await decideSubmission(operator, 'approve');
  await app.getText(t('verification.approved.title')).waitFor();
  await captureScreen('verification-approved');
});

test('verification without data', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser({ kycStatus: 'pending' });
  await captureQueryStates(
    { app, t, captureScreen },
    { user, name: 'verification-pending', path: '/verification', apiPath: '/kyc' },
  );
});
