import { screen } from '@testing-library/react-native';
import { buildCase } from '../../support/caseFixtures';
import { buildPage, NOW } from '../../support/fixtures';
import { createOperatorApp } from '../../support/operatorFixtures';
import { pressButton, typeText } from '../../support/testApp';

const CASE_URL = '/operator/cases/case-1';
const REFUNDED_CASE = buildCase({
  status: 'closed',
  outcome: 'refunded',
  closedAt: NOW,
  outcomes: [],
});

async function openCase(overrides) {
  const app = createOperatorApp();
  app.api.onGet(CASE_URL).reply(200, buildCase(overrides));
  await app.open('OperatorCase', { caseId: 'case-1' });
  return app;
}

async function submitRefund() {
  await pressButton('Refund');
  await typeText('Reason', 'The provider has no record');
  await pressButton('Refund transfer');
}

describe('Cases', () => {
  it("leads from a queue to a case, with the provider's last response", async () => {
    const app = createOperatorApp();
    app.api.onGet('/operator/cases').reply(200, buildPage([buildCase()]));
    app.api.onGet(CASE_URL).reply(200, buildCase());
    await app.open('OperatorConsole');

    await pressButton(/Stuck transfers/);
    await pressButton(/Payout not confirmed/);

    expect(screen.getByText('HTTP 503')).toBeOnTheScreen();
    expect(app.listRequests('get', '/operator/cases')[0].params.queue).toBe('stuck_transfers');
  });

  it('resolves a case with a reason', async () => {
    const app = await openCase();
    app.mockAction(CASE_URL, 'resolve', REFUNDED_CASE);

    await submitRefund();

    expect(app.listRequests('post', `${CASE_URL}/resolve`)).toMatchObject([
      { body: { outcome: 'refunded', reason: 'The provider has no record' } },
    ]);
    expect(screen.getByText('Closed')).toBeOnTheScreen();
  });

  it('reports a resolution whose response is lost', async () => {
    const app = await openCase();
    app.api.onPost(`${CASE_URL}/resolve`).reply(() => {
      app.api.onGet(CASE_URL).reply(200, REFUNDED_CASE);
      return [502];
    });

    await submitRefund();

    expect(screen.getByText('Transfer refunded')).toBeOnTheScreen();
  });

  it('adds a note and clears its field', async () => {
    const app = await openCase();
    const note = { id: 'note-1', text: 'Called', authorEmail: 'priya@boab.test', createdAt: NOW };
    app.mockAction(CASE_URL, 'notes', buildCase({ notes: [note] }));

    await typeText('New note', 'Called');
    await pressButton('Add note');

    expect(screen.getByText(/by priya@boab.test/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New note')).toHaveDisplayValue('');
  });

  it('opens the review screen of a type that has one', async () => {
    await openCase({ type: 'verification', subjectId: 'submission-1', outcomes: [] });

    await pressButton('Review');

    expect(screen.getByText('PA1234567')).toBeOnTheScreen();
  });
});
