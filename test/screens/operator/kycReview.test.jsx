import { screen } from '@testing-library/react-native';
import { buildApiError, buildPage, NOW } from '../../support/fixtures';
import { buildSubmission, createOperatorApp, OPERATOR_ID } from '../../support/operatorFixtures';
import { mountFirstScreen, pressButton, pressControl, typeText } from '../../support/testApp';

const SUBMISSION_URL = '/operator/kyc/submission-1';
const OTHER_CUSTOMER = {
  id: 'user-2',
  email: 'joe@boab.test',
  handle: 'joe',
  legalName: 'Joe Bello',
};

async function openQueue(submissions) {
  const app = createOperatorApp();
  app.api.onGet('/operator/kyc').reply(200, buildPage(submissions));
  await app.open('OperatorKycQueue');
  return app;
}

async function openReview(overrides) {
  const app = createOperatorApp();
  app.api.onGet(SUBMISSION_URL).reply(200, buildSubmission(overrides));
  app.mockAction(SUBMISSION_URL, 'reject', buildSubmission({ status: 'rejected' }));
  await app.open('OperatorKycReview', { submissionId: 'submission-1' });
  return app;
}

async function rejectSubmission(reason) {
  await pressButton('Reject');
  await typeText('Reason', reason);
  await pressButton('Reject identity');
}

mountFirstScreen();

describe('KYC queue', () => {
  it('shows how long a submission has waited', async () => {
    await openQueue([buildSubmission()]);

    expect(screen.getByText(/2 hours/)).toBeOnTheScreen();
  });

  it('marks a duplicate document', async () => {
    await openQueue([buildSubmission({ duplicateCustomers: [OTHER_CUSTOMER] })]);

    expect(screen.getByText(/Duplicate document/)).toBeOnTheScreen();
  });

  it('returns to the updated queue after an approval', async () => {
    const app = await openQueue([buildSubmission()]);
    await pressButton(/Amina Okello/);
    app.mockAction(SUBMISSION_URL, 'approve', buildSubmission({ status: 'approved' }));
    app.api.onGet('/operator/kyc').reply(200, buildPage([]));

    await pressButton('Approve');
    await pressControl('radio', 'Electronic check');
    await pressButton('Approve identity');

    expect(screen.getByText('No one is waiting')).toBeOnTheScreen();
  });
});

describe('KYC review', () => {
  it('shows the document number, date of birth and address', async () => {
    await openReview();

    for (const text of ['PA1234567', '1 January 1990', 'Blacktown NSW 2148'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('names the other account that used the document', async () => {
    await openReview({ duplicateCustomers: [OTHER_CUSTOMER] });

    expect(screen.getByRole('alert')).toHaveTextContent(/Duplicate document/);
    expect(screen.getByText('joe@boab.test')).toBeOnTheScreen();
  });

  it('shows the issuing country and earlier rejections', async () => {
    await openReview({
      earlierRejections: [{ id: 'submission-0', reason: 'Wrong name', reviewedAt: NOW }],
    });

    expect(screen.getByText('Kenya')).toBeOnTheScreen();
    expect(screen.getByText('Wrong name')).toBeOnTheScreen();
  });

  it('approves only with the way that the identity was verified', async () => {
    const app = await openReview();
    app.mockAction(SUBMISSION_URL, 'approve', buildSubmission({ status: 'approved' }));
    await pressButton('Approve');
    await pressButton('Approve identity');
    expect(screen.getByText('Choose how you verified it')).toBeOnTheScreen();

    await pressControl('radio', 'Certified copy');
    await pressButton('Approve identity');

    expect(app.listRequests('post', `${SUBMISSION_URL}/approve`)).toMatchObject([
      { body: { verificationMethod: 'certified_copy' } },
    ]);
  });

  it('repeats the duplicate warning before an approval', async () => {
    await openReview({ duplicateCustomers: [OTHER_CUSTOMER] });

    await pressButton('Approve');

    expect(screen.getByText(/also on another account/)).toBeOnTheScreen();
  });

  it('sends the trimmed reason of a rejection', async () => {
    const app = await openReview();

    await rejectSubmission(' Passport has expired ');

    expect(app.listRequests('post', `${SUBMISSION_URL}/reject`)).toMatchObject([
      { body: { reason: 'Passport has expired' } },
    ]);
  });

  it.each([
    ['a blank', '  ', 'Enter a reason'],
    ['an overlong', 'x'.repeat(501), 'Use at most 500 characters'],
  ])('refuses %s reason', async (_name, reason, expectedMessage) => {
    const app = await openReview();

    await rejectSubmission(reason);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.api.history.post).toEqual([]);
  });

  it('fills in a suggested reason', async () => {
    await openReview();
    await pressButton('Reject');

    await pressButton('Address');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(/verify your address/);
  });

  it("suggests a reason in the customer's language", async () => {
    await openReview({ customer: { ...OTHER_CUSTOMER, language: 'fr' } });

    await pressButton('Reject');
    await pressButton('Address');

    expect(screen.getByText(/Write it in French/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(/vérifier votre adresse/);
  });

  it('keeps the reason after a server error', async () => {
    const app = await openReview();
    app.api.onPost(`${SUBMISSION_URL}/reject`).reply(500, buildApiError('internal_error'));

    await rejectSubmission('Passport has expired');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Passport has expired');
  });

  it('reports that another operator decided first', async () => {
    const app = await openReview();
    app.api.onPost(`${SUBMISSION_URL}/reject`).reply(409, buildApiError('kyc_already_decided'));
    app.api.onGet(SUBMISSION_URL).reply(200, buildSubmission({ status: 'approved' }));

    await rejectSubmission('Passport has expired');

    expect(screen.getByText(/already been decided/)).toBeOnTheScreen();
  });

  it('offers no decision on a decided submission', async () => {
    await openReview({ status: 'approved', reviewedAt: NOW });

    expect(screen.getByText('Verified')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
  });

  it("disables decisions on the operator's own submission", async () => {
    await openReview({ userId: OPERATOR_ID });

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    expect(screen.getByText(/Another operator/)).toBeOnTheScreen();
  });

  it('disables decisions while offline', async () => {
    const app = await openReview();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });
});
