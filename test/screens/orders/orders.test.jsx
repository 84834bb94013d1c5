import { screen } from '@testing-library/react-native';
import { buildApiError, buildPage } from '../../support/fixtures';
import { buildOrder, buildTrade, mockMarket } from '../../support/marketFixtures';
import { advanceTime, createTestApp, flushUpdates, pressButton } from '../../support/testApp';

const FILLED_ORDER = buildOrder({ status: 'filled', tradeId: 'trade-1' });
const CANCEL_URL = '/orders/order-1/cancel';

let app;

beforeEach(() => {
  app = createTestApp();
  mockMarket(app.api);
  app.api.onGet('/orders/order-1').reply(200, buildOrder());
  app.api.onGet('/trades/trade-1').reply(200, buildTrade({ price: '89950' }));
});

describe('Orders', () => {
  it('says when an open order failed to refresh', async () => {
    await app.open('OrderDetail', { orderId: 'order-1' });
    app.api.onGet('/orders/order-1').reply(500, buildApiError('internal_error'));

    await advanceTime(3000);
    await flushUpdates();

    expect(screen.getByRole('button', { name: /may be out of date/ })).toBeOnTheScreen();
  });

  it('lists open and past orders, reached from the nearest one on Markets', async () => {
    const ordersByState = {
      open: [
        buildOrder({ id: 'order-2', price: '80000' }),
        buildOrder({ id: 'order-3', base: 'ETH', price: '4900' }),
      ],
      closed: [FILLED_ORDER],
    };
    app.api.onGet('/orders').reply(({ params }) => [200, buildPage(ordersByState[params.state])]);
    await app.open('Markets');

    await pressButton(/Nearest: buy ETH at \$4,900.00/);

    expect(screen.getByText('Buy at $80,000.00')).toBeOnTheScreen();
    expect(screen.getByText('Filled')).toBeOnTheScreen();
  });
});

describe('an open order', () => {
  beforeEach(() => app.open('OrderDetail', { orderId: 'order-1' }));

  it('shows its fill when that happens', async () => {
    app.api.onGet('/orders/order-1').reply(200, FILLED_ORDER);

    await advanceTime(3000);
    await flushUpdates();

    expect(screen.getByText('$89,950.00')).toBeOnTheScreen();
  });

  it('is cancelled after a confirmation', async () => {
    const cancelledOrder = buildOrder({ status: 'cancelled' });
    app.api.onPost(CANCEL_URL).reply(200, cancelledOrder);
    app.api.onGet('/orders/order-1').reply(200, cancelledOrder);
    await pressButton('Cancel order');

    await pressButton('Yes, cancel it');

    expect(screen.getByText(/The funds went back to your wallet/)).toBeOnTheScreen();
  });

  it('no longer offers to keep an order whose cancellation lost its response', async () => {
    const cancelledOrder = buildOrder({ status: 'cancelled' });
    app.api.onPost(CANCEL_URL).networkErrorOnce();
    app.api.onPost(CANCEL_URL).replyOnce(200, cancelledOrder);
    app.api.onGet('/orders/order-1').reply(200, cancelledOrder);
    await pressButton('Cancel order');

    await pressButton('Yes, cancel it');

    expect(screen.getByText('Order cancelled')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Keep order' })).not.toBeOnTheScreen();
  });

  it('says that it filled before the cancellation', async () => {
    app.api.onPost(CANCEL_URL).reply(409, buildApiError('order_already_filled'));
    app.api.onGet('/orders/order-1').reply(200, FILLED_ORDER);
    await pressButton('Cancel order');

    await pressButton('Yes, cancel it');

    expect(screen.getByText('This order has already filled.')).toBeOnTheScreen();
  });
});
