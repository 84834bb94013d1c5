import { screen } from '@testing-library/react-native';
import { buildOrder } from '../../support/marketFixtures';
import { mountFirstScreen, pressButton, pressControl, typeText } from '../../support/testApp';
import { createTradeApp } from '../../support/tradeApp';

const getPlaceButton = () => screen.getByRole('button', { name: 'Place order' });

let app;

beforeEach(() => {
  app = createTradeApp({ balances: { AUD: '60000.00', BTC: '0.5' } });
  app.api.onPost('/orders').reply(201, buildOrder());
});

const listBodies = () => app.listRequests('post', '/orders').map(({ body }) => body);

async function fillLimitBuy(price, amount) {
  await app.openTicket();
  await pressControl('radio', 'At a price');
  await typeText('Buy when the price falls to', price);
  await typeText('You spend', amount);
}

mountFirstScreen();

describe('Order ticket', () => {
  it('places a limit buy', async () => {
    await fillLimitBuy('90,000', '1000');
    expect(screen.getByText('10.27% below the buy price of $100,300.00')).toBeOnTheScreen();

    await pressButton('Place order');

    expect(listBodies()).toEqual([
      { base: 'BTC', side: 'buy', type: 'limit', price: '90000', quoteAmount: '1000' },
    ]);
    expect(screen.getByText('0.01111111 BTC')).toBeOnTheScreen();
  });

  it('asks before Back discards a typed price', async () => {
    await fillLimitBuy('90,000', '1000');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Buy when the price falls to')).toHaveDisplayValue('90,000');
  });

  it('does not schedule a recurring buy of zero', async () => {
    await app.openTicket({ mode: 'repeat' });

    await typeText('You spend each time', '0');

    expect(screen.getByRole('button', { name: 'Start recurring buy' })).toBeDisabled();
  });

  it('keeps the typed amount in each mode', async () => {
    await app.openTicket();
    await typeText('You pay', '1250.5');

    await pressControl('radio', 'At a price');
    expect(screen.getByLabelText('You spend')).toHaveDisplayValue('1,250.5');

    await pressControl('radio', 'Repeat');
    expect(screen.getByLabelText('You spend each time')).toHaveDisplayValue('1,250.5');
  });

  it('drops that amount for the other side, where it would be a quantity', async () => {
    await app.openTicket();
    await typeText('You pay', '250');
    await pressControl('radio', 'At a price');

    await pressButton(/sell/i);

    expect(screen.getByLabelText('You sell')).toHaveDisplayValue('');
  });

  it('places a stop-loss from the presets, and says that it can fill lower', async () => {
    await app.openTicket({ side: 'sell', mode: 'price' });
    await pressControl('radio', 'Stop-loss');
    await pressButton('−5%');
    await pressButton('Max');
    expect(screen.getByText(/can be well below your stop price/)).toBeOnTheScreen();

    await pressButton('Place order');

    expect(listBodies()).toEqual([
      { base: 'BTC', side: 'sell', type: 'stop', price: '94715', baseAmount: '0.5' },
    ]);
  });

  it('estimates a stop above the market at the market price', async () => {
    await app.openTicket({ side: 'sell', mode: 'price' });
    await pressControl('radio', 'Stop-loss');
    await typeText('Sell if the price falls to', '120000');
    await typeText('You sell', '0.1');

    expect(screen.getByText('$9,970.00')).toBeOnTheScreen();
  });

  it('says first that an order would fill at once', async () => {
    await fillLimitBuy('100300', '1000');

    expect(screen.getByText('This would fill straight away')).toBeOnTheScreen();
    expect(getPlaceButton()).toBeEnabled();
  });

  it.each([
    ['0.5', 'The minimum trade is $1.00.'],
    ['50000', 'Trades of $50,000.00 or more go through our OTC desk.'],
    ['60000.01', 'Insufficient balance'],
  ])('refuses to spend %s', async (amount, message) => {
    await fillLimitBuy('90000', amount);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getPlaceButton()).toBeDisabled();
  });
});
