import { screen } from '@testing-library/react-native';
import { buildPage } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';

const YEAR = { financialYear: 2027, startDate: '2026-07-01', endDate: '2027-06-30' };
const INTEREST_PAYMENT = {
  id: 'payment-1',
  asset: 'ETH',
  amount: '0.00298000',
  valueAud: '14.34',
  paidDate: '2027-01-01',
};

async function openReport(overrides) {
  const app = createTestApp();
  const report = buildPage([], {
    ...YEAR,
    interestPayments: [],
    proceedsAud: '0.00',
    costAud: '0.00',
    gainAud: '0.00',
    shortTermGainAud: '0.00',
    longTermGainAud: '0.00',
    interestIncomeAud: '0.00',
    ...overrides,
  });
  app.api.onGet('/statements').reply(200, buildPage([{ ...YEAR, isCurrent: true }]));
  app.api.onGet('/capital-gains/2027').reply(200, report);
  await app.open('TaxReport');
}

describe('Tax report', () => {
  it('shows the totals of a year that has only interest', async () => {
    await openReport({ interestPayments: [INTEREST_PAYMENT], interestIncomeAud: '14.34' });

    expect(screen.getByText('Interest income')).toBeOnTheScreen();
    expect(screen.getByText('0.00298 ETH')).toBeOnTheScreen();
  });

  it('replaces the totals of an empty year, and keeps its exports', async () => {
    await openReport();

    expect(screen.getByText('Nothing to report')).toBeOnTheScreen();
    expect(screen.getByText('CSV for tax software')).toBeOnTheScreen();
    expect(screen.queryByText('Proceeds')).not.toBeOnTheScreen();
  });
});
