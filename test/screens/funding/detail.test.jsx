import { screen } from '@testing-library/react-native';
import { createFundingApp, setFunding } from '../../support/fundingApp';
import { createSendApp } from '../../support/sendApp';
import { pressButton } from '../../support/testApp';

describe('the detail', () => {
  it.each([
    [{ status: 'pending' }, /^Payment pending.*in progress$/],
    [{ status: 'succeeded' }, /^Wallet credited.*done$/],
    [
      { status: 'failed', stage: null, failureCause: 'declined', failureReason: 'Card expired' },
      /^Payment failed, Card expired/,
    ],
  ])('has the timeline step for %j', async (changes, expectedLabel) => {
    const app = createFundingApp();
    setFunding(app, changes);

    await app.open('FundingDetail', { fundingId: 'funding-1' });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

it("words a transfer's card payment as such, and leads to the transfer", async () => {
  const app = createSendApp();
  setFunding(app, { status: 'succeeded', stage: null, transferId: 'transfer-1' });
  await app.open('FundingDetail', { fundingId: 'funding-1' });
  expect(screen.getByText('to pay for a transfer')).toBeOnTheScreen();
  expect(screen.getByText('Card charged')).toBeOnTheScreen();

  await pressButton('View transfer');

  expect(screen.getByText('KES 8,038')).toBeOnTheScreen();
});

describe("a top-up's record", () => {
  const processorRef = 'pay_e809b23d3b9247008c4f207fe8bbfcda';

  async function openRecord() {
    const app = createFundingApp();
    setFunding(app, { processorRef });
    await app.open('FundingDetail', { fundingId: 'funding-1' });
    return app;
  }

  it('gives its time zone', async () => {
    await openRecord();

    expect(screen.getByText(/\(GMT[+-]\d+\)/)).toBeOnTheScreen();
  });

  it("copies the whole of the provider's abbreviated reference", async () => {
    const app = await openRecord();

    await pressButton(/…e8bbfcda/);

    expect(app.device.copyText).toHaveBeenCalledWith(processorRef);
  });
});
