import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildCase } from '../../support/caseFixtures';
import { buildPage, NOW } from '../../support/fixtures';
import { createOperatorApp } from '../../support/operatorFixtures';
import {
  advanceTime,
  flushUpdates,
  mountFirstScreen,
  pressButton,
  typeText,
} from '../../support/testApp';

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

async function submitNote(text) {
  await pressButton('Add note');
  await typeText('Note', text);
  await pressButton('Save note');
}

mountFirstScreen();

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

  it('takes a resolved case out of its queue without waiting for a reload', async () => {
    const app = createOperatorApp();
    app.api.onGet('/operator/cases').reply(200, buildPage([buildCase()]));
    app.api.onGet(CASE_URL).reply(200, buildCase());
    app.mockAction(CASE_URL, 'resolve', REFUNDED_CASE);
    await app.open('OperatorCaseQueue', { queue: 'stuck_transfers' });
    await pressButton(/Payout not confirmed/);
    app.api.onGet('/operator/cases').reply(() => new Promise(() => {}));

    await submitRefund();
    await pressButton('Back');

    expect(screen.getByText('Nothing to decide')).toBeOnTheScreen();
  });

  it('names the amount of a debt before it is written off', async () => {
    await openCase({ type: 'unpaid_debt', subject: null, outcomes: ['deferred', 'written_off'] });

    await pressButton('Write off');

    expect(screen.getByText('Write off $10,000.00?')).toBeOnTheScreen();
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

  it('adds a note and starts the next one empty', async () => {
    const app = await openCase();
    const note = { id: 'note-1', text: 'Called', authorEmail: 'priya@boab.test', createdAt: NOW };
    app.mockAction(CASE_URL, 'notes', buildCase({ notes: [note] }));

    await submitNote('Called');
    await advanceTime(500);
    await pressButton('Add note');

    expect(screen.getByText(/by priya@boab.test/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('shows a deadline in place of the open status', async () => {
    await openCase({ dueAt: '2031-03-14T02:00:00.000Z' });

    expect(screen.getByText('Due 14 Mar')).toBeOnTheScreen();
  });

  it('cannot close a complaint before a reply', async () => {
    await openCase({ type: 'complaint', subject: null, outcomes: ['resolved'] });

    expect(screen.getByRole('button', { name: 'Close case' })).toBeDisabled();
    expect(screen.getByText(/Reply to the customer before/)).toBeOnTheScreen();
  });

  it('reports a reply whose response is lost', async () => {
    const complaint = { type: 'complaint', subject: null, outcomes: ['resolved'] };
    const app = await openCase(complaint);
    const reply = { id: 'message-1', text: 'We are sorry', isFromStaff: true, createdAt: NOW };
    app.api.onPost(`${CASE_URL}/replies`).reply(() => {
      app.api.onGet(CASE_URL).reply(200, buildCase({ ...complaint, messages: [reply] }));
      return [502];
    });

    await typeText('Reply to the customer', 'We are sorry');
    await pressButton('Send reply');

    expect(screen.getByLabelText('Reply to the customer')).toHaveDisplayValue('');
  });

  it('cannot send a reply offline', async () => {
    const app = await openCase({ type: 'complaint', subject: null, outcomes: ['resolved'] });

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
  });

  it('keeps a failed note that repeats an earlier one', async () => {
    const note = { id: 'note-1', text: 'No answer', authorEmail: 'sam@boab.test', createdAt: NOW };
    const app = await openCase({ notes: [note] });
    app.api.onPost(`${CASE_URL}/notes`).reply(502);

    await submitNote('No answer');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('No answer');
  });

  it.each([
    ['fraudulent', 'Not authorised by the cardholder'],
    ['Merchandise not received', 'Paid for, but not received'],
    ['subscription_canceled', '“subscription canceled”'],
  ])('words the chargeback reason %s', async (reason, expectedText) => {
    const amounts = { amountAud: '200.00', owedAud: '0.00' };
    const subject = { ...amounts, status: 'open', reason, reference: 'R', disputeRef: 'dp_1' };

    await openCase({ type: 'chargeback', subject, outcomes: ['handled'] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('closes the sheet of a decision when a link opens another case', async () => {
    const app = await openCase();
    const otherCase = buildCase({ id: 'case-2', number: 'C-100043' });
    app.api.onGet('/operator/cases/case-2').reply(200, otherCase);
    await pressButton('Refund');

    const [, openUrl] = Linking.addEventListener.mock.lastCall;
    act(() => openUrl({ url: 'boab://operator/cases/case-2' }));
    await flushUpdates();

    expect(screen.getByText('C-100043')).toBeOnTheScreen();
    expect(screen.queryByText('Refund this transfer?')).not.toBeOnTheScreen();
  });

  it('opens the review screen of a type that has one', async () => {
    await openCase({ type: 'verification', subjectId: 'submission-1', outcomes: [] });

    await pressButton('Review');

    expect(screen.getByText('PA1234567')).toBeOnTheScreen();
  });
});
