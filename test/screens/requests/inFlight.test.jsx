import { act, screen } from '@testing-library/react-native';
import { buildApiError } from '../../support/fixtures';
import { mockMarket } from '../../support/marketFixtures';
import { buildSubmission, createOperatorApp } from '../../support/operatorFixtures';
import { buildQuotedRequest } from '../../support/otcFixtures';
import { createSendApp, delayResponse } from '../../support/sendApp';
import { buildTransfer } from '../../support/sendFixtures';
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  mountFirstScreen,
  pressButton,
  pressControl,
  typeText,
} from '../../support/testApp';

const DELAY_MS = 12_000;

async function waitForResponse() {
  await advanceTime(DELAY_MS);
  await flushUpdates();
}

mountFirstScreen();

describe('a money action in flight', () => {
  async function confirmWithDelay(response) {
    const app = createSendApp();
    await app.openConfirmation();
    app.api.onPost('/transfers').reply(delayResponse(DELAY_MS, response));
    await pressButton('Confirm');
    return app;
  }

  it('ignores Back, and shows a late refusal', async () => {
    await confirmWithDelay([422, buildApiError('insufficient_balance')]);

    await pressButton('Back');
    await waitForResponse();

    expect(screen.getByRole('alert')).toHaveTextContent(/balance/i);
  });

  it('allows Back again after the refusal', async () => {
    await confirmWithDelay([422, buildApiError('insufficient_balance')]);
    await waitForResponse();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('shows its result only when the user returns from a tapped notification', async () => {
    const app = await confirmWithDelay([201, buildTransfer()]);
    const [{ onTap }] = app.device.notifications.subscribe.mock.lastCall;
    act(() => onTap({}));
    await waitForResponse();
    expect(screen.getByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByText('Your money is on its way')).toBeOnTheScreen();
  });

  it('does not claim that an OTC quote expired untraded', async () => {
    const app = createTestApp({ balances: { AUD: '60060.00' } });
    mockMarket(app.api);
    app.api.onGet('/otc/otc-1').reply(200, buildQuotedRequest({ expiresInSeconds: 10 }));
    await app.open('OtcDetail', { otcRequestId: 'otc-1' });
    app.api.onGet('/otc/otc-1').timeout();
    app.api.onPost('/otc/otc-1/accept').reply(delayResponse(2 * DELAY_MS, [504]));

    await pressButton('Accept');
    await advanceTime(DELAY_MS);

    expect(screen.getByRole('button', { name: 'Accept' })).toBeBusy();
  });
});

describe('a form in flight', () => {
  async function saveWithDelay() {
    const app = createTestApp();
    app.api.onPatch('/me').reply(delayResponse(DELAY_MS, [200, { ...app.user, handle: 'kwame' }]));
    await app.open('ChangeHandle');
    await typeText('Handle', 'kwame');
    await pressButton('Save');
    return app;
  }

  it('does not offer Discard on Back', async () => {
    await saveWithDelay();

    await pressButton('Back');

    expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });

  it('ignores a second submit from the keyboard', async () => {
    const app = await saveWithDelay();

    await act(() => screen.getByLabelText('Handle').props.onSubmitEditing());

    expect(app.listRequests('patch', '/me')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });
});

describe('a decision in flight', () => {
  it('keeps its sheet open', async () => {
    const app = createOperatorApp();
    app.api.onGet('/operator/kyc/submission-1').reply(200, buildSubmission());
    app.api.onPost('/operator/kyc/submission-1/approve').reply(delayResponse(DELAY_MS, [200, {}]));
    await app.open('OperatorKycReview', { submissionId: 'submission-1' });
    await pressButton('Approve');
    await pressControl('radio', 'Electronic check');
    await pressButton('Approve identity');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Approve identity' })).toBeBusy();
  });
});
