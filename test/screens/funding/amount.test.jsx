import { screen } from '@testing-library/react-native';
import { openFundingForm } from '../../support/fundingApp';
import { pressButton, typeText } from '../../support/testApp';

const getPayButton = () => screen.getByRole('button', { name: 'Pay by card' });

describe('the amount', () => {
  it('is sent as a plain decimal', async () => {
    const app = await openFundingForm();
    await typeText('You add', '$1,250.55');

    await pressButton('Pay by card');

    expect(app.listRequests('post', '/fundings')).toMatchObject([
      { body: { amountAud: '1250.55' } },
    ]);
  });

  it.each(['9.99', '10000.01'])('%s disables payment and names the limits', async (text) => {
    await openFundingForm();

    await typeText('You add', text);

    expect(getPayButton()).toBeDisabled();
    expect(screen.getByText('Enter an amount from $10.00 to $10,000.00.')).toBeOnTheScreen();
  });

  it('of a preset shows in the new balance', async () => {
    await openFundingForm();

    await pressButton('$100');

    expect(screen.getByText('$150.00')).toBeOnTheScreen();
  });

  it.each([
    ['4.20', '10.00'],
    ['60000', '10,000.00'],
    ['1e3', ''],
  ])('parameter %j starts the field at %j', async (amountAud, expectedText) => {
    await openFundingForm({ amountAud });

    expect(screen.getByLabelText('You add')).toHaveDisplayValue(expectedText);
  });

  it('cannot be paid offline', async () => {
    const app = await openFundingForm({ amountAud: '200' });

    await app.setOnline(false);

    expect(getPayButton()).toBeDisabled();
  });
});
