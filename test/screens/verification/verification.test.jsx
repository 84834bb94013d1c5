import { act, screen } from '@testing-library/react-native';
import { buildApiError, buildHome, NOW } from '../../support/fixtures';
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  mountFirstScreen,
  pressButton,
  pressControl,
  typeText,
} from '../../support/testApp';

const DETAILS = {
  legalName: 'Amina Okello',
  dob: '1990-01-01',
  address: { line1: '12 Wattle Street', suburb: 'Blacktown', state: 'NSW', postcode: '2148' },
  docType: 'licence',
  docIssuer: 'VIC',
};
const SUBMISSION = { ...DETAILS, id: 'submission-1', userId: 'user-1', submittedAt: NOW };

function setServerStatus(app, kycStatus) {
  app.api.onGet('/me').reply(200, { ...app.user, kycStatus });
  app.api.onGet('/home').reply(200, buildHome({ user: { ...app.user, kycStatus } }));
  app.api.onGet('/kyc').reply(200, { kycStatus, submission: SUBMISSION });
}

function acceptSubmissions(app, response) {
  app.api.onPost('/kyc').reply(() => {
    setServerStatus(app, 'pending');
    return response;
  });
}

async function openVerification(user, routeName = 'Verification') {
  const app = createTestApp({ user });
  setServerStatus(app, user.kycStatus);
  acceptSubmissions(app, [201, { kycStatus: 'pending', submission: SUBMISSION }]);
  await app.open(routeName);
  return app;
}

const listSubmissions = (app) => app.listRequests('post', '/kyc').map(({ body }) => body);

mountFirstScreen();

describe('the form', () => {
  async function openFilledForm() {
    const app = await openVerification({ kycStatus: 'none' });
    await typeText('Full legal name', 'Amina Okello');
    await pressButton('Date of birth');
    await act(async () => app.device.DatePicker.mock.lastCall[0].onSelect('1990-01-01'));
    await typeText('Street address', '12 Wattle Street');
    await typeText('Suburb', 'Blacktown');
    await typeText('Postcode', '2148');
    await pressButton('State');
    await pressControl('radio', 'NSW');
    await pressControl('radio', 'Driver licence');
    await pressButton('Issuing state');
    await pressControl('radio', 'VIC');
    await typeText('Licence number', '12345678');
    return app;
  }

  it('submits the entered details', async () => {
    const app = await openFilledForm();

    await pressButton('Submit for review');

    expect(listSubmissions(app)).toEqual([{ ...DETAILS, docNumber: '12345678' }]);
  });

  it('shows the pending state after a submission', async () => {
    await openFilledForm();

    await pressButton('Submit for review');

    expect(screen.getByText("We're checking your details")).toBeOnTheScreen();
  });

  it('offers push notifications while the review is pending', async () => {
    const app = await openFilledForm();
    await pressButton('Submit for review');

    await pressButton(/notifications/);

    expect(app.device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('shows the pending state when only the response was lost', async () => {
    const app = await openFilledForm();
    acceptSubmissions(app, [500, buildApiError('internal_error')]);

    await pressButton('Submit for review');

    expect(screen.getByText("We're checking your details")).toBeOnTheScreen();
  });

  it('marks each of the eight required fields', async () => {
    await openVerification({ kycStatus: 'none' });

    await pressButton('Submit for review');

    expect(screen.getAllByRole('alert')).toHaveLength(8);
  });

  it("shows the server's refusal of a nested field", async () => {
    const app = await openFilledForm();
    app.api
      .onPost('/kyc')
      .reply(422, buildApiError('street_address_required', { field: 'address.line1' }));

    await pressButton('Submit for review');

    expect(screen.getByRole('alert', { name: /not a PO box/ })).toBeOnTheScreen();
    expect(screen.getByText('Check the highlighted fields')).toBeOnTheScreen();
  });

  it("shows all of the server's field errors at once", async () => {
    const app = await openFilledForm();
    const fieldErrors = [
      { code: 'underage', params: { field: 'dob', minimumAge: 18 } },
      {
        code: 'invalid_postcode',
        params: { field: 'address.postcode', postcode: '2148', state: 'TAS' },
      },
    ];
    app.api.onPost('/kyc').reply(422, buildApiError('underage', { field: 'dob', fieldErrors }));

    await pressButton('Submit for review');

    expect(screen.getByRole('alert', { name: /18 or over/ })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /isn't a postcode in TAS/ })).toBeOnTheScreen();
  });

  it('disables submission offline', async () => {
    const app = await openVerification({ kycStatus: 'none' });

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
  });
});

describe('a pending submission', () => {
  async function approveSubmission(app) {
    setServerStatus(app, 'approved');
    await advanceTime(5000);
    await flushUpdates();
  }

  it('shows the date of birth as it was picked', async () => {
    await openVerification({ kycStatus: 'pending' });

    expect(screen.getByText('1 January 1990')).toBeOnTheScreen();
  });

  it('shows the approval without a refresh', async () => {
    const app = await openVerification({ kycStatus: 'pending' });

    await approveSubmission(app);

    expect(screen.getByText("You're verified")).toBeOnTheScreen();
  });

  it('reveals the screen that needed it once approved', async () => {
    const app = await openVerification({ kycStatus: 'pending' }, 'Recipients');

    await approveSubmission(app);

    expect(screen.getByRole('heading', { name: 'Recipients' })).toBeOnTheScreen();
  });
});

describe('a rejected submission', () => {
  const rejectedUser = { kycStatus: 'rejected', kycRejectReason: 'The licence has expired.' };

  it('shows the reason', async () => {
    await openVerification(rejectedUser);

    expect(screen.getByText('The licence has expired.')).toBeOnTheScreen();
  });

  it('can be resubmitted by retyping only the document number', async () => {
    const app = await openVerification(rejectedUser);
    await pressButton('Update and resubmit');
    await typeText('Licence number', '87654321');

    await pressButton('Submit for review');

    expect(listSubmissions(app)).toEqual([{ ...DETAILS, docNumber: '87654321' }]);
  });
});
