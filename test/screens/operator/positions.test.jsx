import { screen } from '@testing-library/react-native';
import { buildPage } from '../../support/fixtures';
import { createOperatorApp } from '../../support/operatorFixtures';
import { pressControl } from '../../support/testApp';

const POSITIONS = [
  {
    currency: 'AUD',
    customerLiabilities: '5000.00',
    customerLiabilitiesAud: '5000.00',
    netPosition: '1003.00',
    netPositionAud: '1003.00',
  },
  {
    currency: 'BTC',
    customerLiabilities: '0.01000000',
    customerLiabilitiesAud: '1000.00',
    netPosition: '-0.01000000',
    netPositionAud: '-1000.00',
  },
  {
    currency: 'EPT',
    customerLiabilities: '0.00000000',
    customerLiabilitiesAud: null,
    netPosition: '0.00000000',
    netPositionAud: null,
  },
];

async function openPositions() {
  const app = createOperatorApp();
  app.api.onGet('/operator/positions').reply(200, buildPage(POSITIONS));
  await app.open('OperatorPositions');
}

describe('Positions', () => {
  it('shows the liabilities per asset and their AUD total', async () => {
    await openPositions();

    expect(screen.getByText('0.01 BTC')).toBeOnTheScreen();
    expect(screen.getByText('$6,000.00')).toBeOnTheScreen();
  });

  it('shows the signed net position per asset and its AUD total', async () => {
    await openPositions();

    await pressControl('radio', 'Net position');

    expect(screen.getByText('−0.01 BTC')).toBeOnTheScreen();
    expect(screen.getByText('+$3.00')).toBeOnTheScreen();
  });

  it('marks an asset without a price', async () => {
    await openPositions();

    expect(screen.getByText('No price')).toBeOnTheScreen();
  });
});
