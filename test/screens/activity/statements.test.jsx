import { screen } from '@testing-library/react-native';
import { buildPage } from '../../support/fixtures';
import { createTestApp, pressButton } from '../../support/testApp';

const CSV = 'Date,Type\r\n2026-06-01,Buy\r\n';
const SHARE_LABEL = 'Share the 2025–2026 statement';
const STATEMENTS = [
  { financialYear: 2027, startDate: '2026-07-01', endDate: '2027-06-30', isCurrent: true },
  { financialYear: 2026, startDate: '2025-07-01', endDate: '2026-06-30', isCurrent: false },
];

async function openStatements(statements = STATEMENTS) {
  const app = createTestApp();
  app.api.onGet('/statements').reply(200, buildPage(statements));
  app.api.onGet('/statements/2026').reply(200, CSV);
  await app.open('Statements');
  return app;
}

describe('Statements', () => {
  it('shows the period of each financial year', async () => {
    await openStatements();

    expect(screen.getByText('1 July to today')).toBeOnTheScreen();
    expect(screen.getByText('1 July to 30 June')).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await openStatements([]);

    expect(screen.getByText('No statements yet')).toBeOnTheScreen();
  });

  it.each([
    ['dropped', CSV],
    ['kept', `\uFEFF${CSV}`],
  ])('shares the file with one byte order mark when decoding has %s it', async (_case, body) => {
    const app = await openStatements();
    app.api.onGet('/statements/2026').reply(200, body);

    await pressButton(SHARE_LABEL);

    expect(app.device.shareCsv).toHaveBeenCalledWith({
      fileName: 'boab-statement-2025-2026.csv',
      content: `\uFEFF${CSV}`,
    });
  });

  it('disables a row during its download', async () => {
    const app = await openStatements();
    app.api.onGet('/statements/2026').reply(() => new Promise(() => {}));

    await pressButton(SHARE_LABEL);

    expect(screen.getByRole('button', { name: SHARE_LABEL })).toBeDisabled();
  });

  it('reports a failed download instead of sharing', async () => {
    const app = await openStatements();
    app.api.onGet('/statements/2026').timeout();

    await pressButton(SHARE_LABEL);

    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
    expect(app.device.shareCsv).not.toHaveBeenCalled();
  });

  it('reports a file that the phone cannot share', async () => {
    const app = await openStatements();
    app.device.shareCsv.mockRejectedValue(new Error('No space left on device'));

    await pressButton(SHARE_LABEL);

    expect(screen.getByText(/couldn't share the statement/)).toBeOnTheScreen();
  });
});
