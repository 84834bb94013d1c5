import { fireEvent, screen } from '@testing-library/react-native';
import { buildApiError, buildPage } from '../../support/fixtures';
import { buildPrices } from '../../support/marketFixtures';
import { buildOtcRequest, buildQuotedRequest, toOperatorRequest } from '../../support/otcFixtures';
import {
  advanceTime,
  createTestApp,
  flushUpdates,
  pressButton,
  pressControl,
  typeText,
} from '../../support/testApp';

let app;

async function openQueue({ request = buildOtcRequest(), prices = buildPrices() } = {}) {
  app = createTestApp({ user: { role: 'operator' } });
  app.api.onGet('/prices').reply(200, prices);
  app.api.onGet('/operator/otc').reply(200, buildPage([toOperatorRequest(request)]));
  app.api.onPost('/operator/otc/otc-1/quote').reply(200, toOperatorRequest(buildQuotedRequest()));
  await app.open('OperatorOtcQueue');
}

async function enterPrice(text, options) {
  await openQueue(options);
  await pressButton(/Kofi Mensah/);
  await typeText('Your price per BTC', text);
}

const getReviewButton = () => screen.getByRole('button', { name: 'Review quote' });

describe('the OTC queue', () => {
  it('shows a request that joins its second page', async () => {
    const buildRequests = (...ids) => ids.map((id) => toOperatorRequest(buildOtcRequest({ id })));
    const firstPage = buildPage(buildRequests('1'), { nextCursor: '1' });
    let secondPage = buildPage(buildRequests('2'));
    app = createTestApp({ user: { role: 'operator' } });
    app.api
      .onGet('/operator/otc')
      .reply(({ params }) => [200, params.cursor ? secondPage : firstPage]);
    await app.open('OperatorOtcQueue');
    fireEvent(screen.getByText('Kofi Mensah'), 'endReached');
    await flushUpdates();

    secondPage = buildPage(buildRequests('2', '3'));
    await advanceTime(10_500);

    expect(screen.getAllByText('Kofi Mensah')).toHaveLength(3);
  });

  it('shows how long a request has waited', async () => {
    await openQueue();

    expect(screen.getByText('12 minutes')).toBeOnTheScreen();
  });

  it('shows the price of a quoted request, which cannot be priced again', async () => {
    await openQueue({ request: buildQuotedRequest() });

    expect(screen.getByText(/Quoted at \$100,100.00/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Kofi Mensah/ })).not.toBeOnTheScreen();
  });
});

describe('pricing a request', () => {
  it('compares the price with the reference price', async () => {
    await enterPrice('100,100');

    expect(screen.getByText('$100,000.00')).toBeOnTheScreen();
    expect(screen.getByText('+0.10% from the reference price')).toBeOnTheScreen();
  });

  it('sends the price and the chosen expiry, and returns to the queue', async () => {
    await enterPrice('100,100');
    await pressControl('radio', '2 min');

    await pressButton('Review quote');
    await pressButton('Send quote');

    expect(app.listRequests('post', '/operator/otc/otc-1/quote')).toMatchObject([
      { body: { quotedPrice: '100100', expiresInSeconds: 120 } },
    ]);
    expect(screen.getByRole('heading', { name: 'OTC requests' })).toBeOnTheScreen();
  });

  it('refuses a price more than 5% from the reference price', async () => {
    await enterPrice('105000.01');

    expect(screen.getByRole('alert')).toHaveTextContent(/within 5% of the reference price/);
    expect(getReviewButton()).toBeDisabled();
  });

  it.each([
    ['buy', '99000'],
    ['sell', '101000'],
  ])('warns of a loss on a %s at %s', async (side, price) => {
    await enterPrice(price, { request: buildOtcRequest({ side }) });

    expect(screen.getByText(/trade at a loss/)).toBeOnTheScreen();
  });

  it('repeats the loss warning in the confirmation', async () => {
    await enterPrice('99000');

    await pressButton('Review quote');

    expect(screen.getByLabelText('Quote $99,000.00 per BTC?')).toHaveTextContent(/trade at a loss/);
  });

  it('waits for a fresh reference price', async () => {
    await enterPrice('100100', { prices: buildPrices({ BTC: { expiresInSeconds: 0 } }) });

    expect(screen.getByText('Waiting for a fresh reference price')).toBeOnTheScreen();
    expect(getReviewButton()).toBeDisabled();
  });

  it('says when another operator has priced it first', async () => {
    await enterPrice('100100');
    app.api.onPost('/operator/otc/otc-1/quote').reply(409, buildApiError('otc_already_quoted'));

    await pressButton('Review quote');
    await pressButton('Send quote');

    expect(screen.getByText('This request has already been priced.')).toBeOnTheScreen();
  });

  it.each([
    ['100100', 'Quote sent'],
    ['100200', 'This request has already been priced.'],
  ])(
    'ends a repeat after a lost response on the stored price of %s',
    async (quotedPrice, expectedText) => {
      await enterPrice('100100');
      app.api.onPost('/operator/otc/otc-1/quote').networkError();
      app.api.onGet('/operator/otc/otc-1').networkError();
      await pressButton('Review quote');
      await pressButton('Send quote');

      app.api.onPost('/operator/otc/otc-1/quote').reply(409, buildApiError('otc_already_quoted'));
      app.api
        .onGet('/operator/otc/otc-1')
        .reply(200, toOperatorRequest(buildQuotedRequest({ quotedPrice })));
      await pressButton('Send quote');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('finds a refusal whose response was lost', async () => {
    await enterPrice('');
    const declinedRequest = buildOtcRequest({ status: 'declined', declinedBy: 'operator' });
    app.api.onPost('/operator/otc/otc-1/decline').networkError();
    app.api.onGet('/operator/otc/otc-1').reply(200, toOperatorRequest(declinedRequest));

    await pressButton('Decline');
    await pressButton('Decline request');

    expect(screen.getByText('Request declined')).toBeOnTheScreen();
  });

  it('declines after a confirmation', async () => {
    await enterPrice('');
    const declinedRequest = buildOtcRequest({ status: 'declined', declinedBy: 'operator' });
    app.api.onPost('/operator/otc/otc-1/decline').reply(200, toOperatorRequest(declinedRequest));

    await pressButton('Decline');
    await pressButton('Decline request');

    expect(screen.getByText('Request declined')).toBeOnTheScreen();
  });
});
