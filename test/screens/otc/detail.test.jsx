import { screen } from '@testing-library/react-native';
import { buildApiError, buildPage } from '../../support/fixtures';
import { mockMarket } from '../../support/marketFixtures';
import { buildOtcRequest, buildQuotedRequest } from '../../support/otcFixtures';
import { advanceTime, createTestApp, pressButton } from '../../support/testApp';

const ACCEPTED_REQUEST = buildQuotedRequest({
  status: 'accepted',
  expiresInSeconds: null,
  tradeId: 'trade-1',
});

let app;

const mockRequest = (request) => app.api.onGet('/otc/otc-1').reply(200, request);
const countPosts = (action) => app.listRequests('post', `/otc/otc-1/${action}`).length;
const getAcceptButton = () => screen.getByRole('button', { name: 'Accept' });

async function openRequest(request, balances = { AUD: '60060.00' }, vaultItems = []) {
  app = createTestApp({ balances });
  mockMarket(app.api);
  mockRequest(request);
  app.api.onGet('/vault').reply(200, buildPage(vaultItems));
  app.api.onPost('/otc/otc-1/accept').reply(200, ACCEPTED_REQUEST);
  await app.open('OtcDetail', { otcRequestId: 'otc-1' });
}

function mockDecline(request) {
  const declinedRequest = {
    ...request,
    status: 'declined',
    declinedBy: 'customer',
    expiresInSeconds: null,
  };
  app.api.onPost('/otc/otc-1/decline').reply(() => {
    mockRequest(declinedRequest);
    return [200, declinedRequest];
  });
}

describe('an unpriced request', () => {
  it('shows the quote as soon as the desk sends it', async () => {
    await openRequest(buildOtcRequest());
    mockRequest(buildQuotedRequest());

    await advanceTime(3500);

    expect(screen.getByText('$100,100.00')).toBeOnTheScreen();
    expect(screen.getByText('0.6 BTC')).toBeOnTheScreen();
  });

  it('is withdrawn after a confirmation', async () => {
    await openRequest(buildOtcRequest());
    mockDecline(buildOtcRequest());

    await pressButton('Withdraw request');
    await pressButton('Withdraw');

    expect(screen.getByLabelText(/^Withdrawn/)).toBeOnTheScreen();
  });
});

describe('a quote', () => {
  it("counts down from the server's remaining time, whatever the phone's clock says", async () => {
    jest.setSystemTime(Date.now() + 600_000);

    await openRequest(buildQuotedRequest());

    expect(screen.getByRole('timer')).toHaveTextContent(/5:00/);
  });

  it('is accepted after the biometric check', async () => {
    await openRequest(buildQuotedRequest());

    await pressButton('Accept');

    expect(app.device.authenticate).toHaveBeenCalledTimes(1);
    expect(screen.getByText('You bought Bitcoin')).toBeOnTheScreen();
    expect(screen.getByText('0.6 BTC')).toBeOnTheScreen();
  });

  it('is not accepted when the biometric check is cancelled', async () => {
    await openRequest(buildQuotedRequest());
    app.device.authenticate.mockResolvedValue('cancelled');

    await pressButton('Accept');

    expect(countPosts('accept')).toBe(0);
  });

  it('is declined after a confirmation', async () => {
    await openRequest(buildQuotedRequest());
    mockDecline(buildQuotedRequest());

    await pressButton('Decline');
    await pressButton('Decline quote');

    expect(screen.getByLabelText(/^Declined/)).toBeOnTheScreen();
  });

  it.each([
    ['buy', /You need \$60.00 more.*Fund your wallet/],
    ['sell', /You need 0.1 BTC more.*ask for a smaller amount/],
  ])('names the shortfall of a %s and disables Accept', async (side, expectedMessage) => {
    await openRequest(buildQuotedRequest({ side }), { AUD: '60000.00', BTC: '0.50000000' });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getAcceptButton()).toBeDisabled();
  });

  it('takes the shortfall of a sale from the vault', async () => {
    const items = [{ asset: 'BTC', balance: '2.00000000' }];
    const request = buildQuotedRequest({ side: 'sell' });
    await openRequest(request, { BTC: '0.50000000' }, items);
    app.api.onPost('/vault/withdrawals').reply(201, {});

    await pressButton(/Take 0.1.BTC from the vault/);

    expect(app.listRequests('post', '/vault/withdrawals')).toMatchObject([
      { body: { asset: 'BTC', amount: '0.1' } },
    ]);
  });

  it('cannot be accepted while offline', async () => {
    await openRequest(buildQuotedRequest());

    await app.setOnline(false);

    expect(getAcceptButton()).toBeDisabled();
  });

  it('expires when the countdown ends, even without a connection', async () => {
    await openRequest(buildQuotedRequest({ expiresInSeconds: 2 }));
    await app.setOnline(false);

    await advanceTime(2500);

    expect(screen.getByLabelText(/^Quote expired/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
  });

  it('shows as expired when the server refuses a late acceptance', async () => {
    await openRequest(buildQuotedRequest());
    app.api.onPost('/otc/otc-1/accept').reply(409, buildApiError('quote_expired'));
    mockRequest(buildQuotedRequest({ status: 'expired', expiresInSeconds: null }));

    await pressButton('Accept');

    expect(screen.getByLabelText(/^Quote expired/)).toBeOnTheScreen();
  });
});

describe('a closed request', () => {
  it('is no longer polled', async () => {
    await openRequest(ACCEPTED_REQUEST);

    await advanceTime(10_000);

    expect(app.listRequests('get', '/otc/otc-1')).toHaveLength(1);
  });

  it('prefills a new request', async () => {
    await openRequest(buildOtcRequest({ status: 'expired' }));

    await pressButton('Request a new quote');

    expect(screen.getByLabelText('Trade size')).toHaveDisplayValue('60,060');
  });
});
