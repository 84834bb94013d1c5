import { act, screen } from '@testing-library/react-native';
import { buildApiError, buildPage } from '../../support/fixtures';
import { createTestApp, pressButton, typeText } from '../../support/testApp';

const RATES = [
  { asset: 'ETH', aprPct: '4.00', effectiveFrom: '2026-03-01' },
  { asset: 'USDT', aprPct: '7.00', effectiveFrom: '2027-02-01' },
];

let app;

beforeEach(async () => {
  app = createTestApp({ user: { role: 'operator' } });
  app.api
    .onGet('/operator/interest-rates')
    .reply(200, buildPage(RATES, { businessDate: '2027-01-10' }));
  app.api.onPost('/operator/interest-rates').reply(201, RATES[0]);
  await app.open('OperatorInterestRates');
});

async function reviewRate(text) {
  await typeText('New APR (%)', text);
  await pressButton('Review rate');
}

const listBodies = () =>
  app.listRequests('post', '/operator/interest-rates').map(({ body }) => body);

describe('Vault rates', () => {
  it('tells current, scheduled and missing rates apart', () => {
    expect(screen.getByText('Since 1 March 2026')).toBeOnTheScreen();
    expect(screen.getByText('From 1 February 2027')).toBeOnTheScreen();
    expect(screen.getAllByText('No rate set')).toHaveLength(5);
  });
});

describe('the rate form', () => {
  beforeEach(() => pressButton(/Ethereum/));

  it("sets a rate from the server's business date by default", async () => {
    await reviewRate('4,5 %');

    await pressButton('Set rate');

    expect(listBodies()).toEqual([{ asset: 'ETH', aprPct: '4.5', effectiveFrom: '2027-01-10' }]);
    expect(screen.getByRole('heading', { name: 'Vault rates' })).toBeOnTheScreen();
  });

  it('schedules a rate for a picked date', async () => {
    await pressButton(/Starts on/);
    const [pickerProps] = app.device.DatePicker.mock.lastCall;
    await act(async () => pickerProps.onSelect('2027-03-01'));
    await reviewRate('0');

    await pressButton('Set rate');

    expect(listBodies()).toEqual([{ asset: 'ETH', aprPct: '0', effectiveFrom: '2027-03-01' }]);
  });

  it.each(['', '100', '4.125'])('refuses the rate "%s"', async (text) => {
    await reviewRate(text);

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a rate from 0 to 99.99/);
  });

  it("shows the server's refusal", async () => {
    app.api.onPost('/operator/interest-rates').reply(422, buildApiError('effective_date_in_past'));
    await reviewRate('5');

    await pressButton('Set rate');

    expect(screen.getByText("A new rate can't start in the past.")).toBeOnTheScreen();
  });
});

describe('a scheduled rate', () => {
  beforeEach(() => pressButton(/From 1 February/));

  it('moves to another date', async () => {
    await pressButton(/Starts on/);
    const [pickerProps] = app.device.DatePicker.mock.lastCall;
    await act(async () => pickerProps.onSelect('2027-03-01'));
    await pressButton('Review rate');

    await pressButton('Set rate');

    expect(listBodies()).toMatchObject([
      { aprPct: '7', effectiveFrom: '2027-03-01', previousEffectiveFrom: '2027-02-01' },
    ]);
  });

  it('is deleted after a confirmation', async () => {
    app.api.onDelete('/operator/interest-rates/USDT/2027-02-01').reply(204, '');
    await pressButton('Delete');

    await pressButton('Delete rate');

    expect(screen.getByText('Scheduled rate deleted')).toBeOnTheScreen();
  });
});
