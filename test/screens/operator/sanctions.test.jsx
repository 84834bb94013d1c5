import { screen } from '@testing-library/react-native';
import { buildCase } from '../../support/caseFixtures';
import { createOperatorApp } from '../../support/operatorFixtures';

const MATCH = {
  party: 'customer',
  screenedName: 'Zoltan Marzipanov',
  dob: '1990-01-21',
  recipient: null,
  listedName: 'Zoltan Ferenc Marzipanov',
  entry: { reference: '9001', names: [{ text: 'Kestrel' }], birthDates: '1968-03-14, 1970' },
};

async function openCase(overrides) {
  const app = createOperatorApp();
  app.api.onGet('/operator/cases/case-1').reply(200, buildCase(overrides));
  await app.open('OperatorCase', { caseId: 'case-1' });
}

describe('Sanctions cases', () => {
  it('shows both names and birth dates of a match', async () => {
    const details = { screenedName: MATCH.screenedName };
    await openCase({ type: 'sanctions_match', subject: MATCH, details, outcomes: ['cleared'] });

    for (const text of [
      'Zoltan Marzipanov',
      'Zoltan Ferenc Marzipanov',
      /21 Jan\w* 1990/,
      /14 Mar\w* 1968, 1970/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('warns that transfers are held without a list', async () => {
    const subject = { loadedAt: null, entryCount: 0, isOutdated: true };
    await openCase({ type: 'sanctions_list', subject, customer: null, details: {}, outcomes: [] });

    expect(screen.getByText(/Every transfer is held/)).toBeOnTheScreen();
  });
});
