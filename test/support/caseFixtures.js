import { NOW } from './fixtures';
import { buildFlaggedTransfer, CUSTOMER_SUMMARY } from './operatorFixtures';

export function buildCase(overrides) {
  return {
    id: 'case-1',
    number: 'C-100042',
    type: 'stuck_payout',
    queue: 'stuck_transfers',
    status: 'open',
    subjectId: 'transfer-1',
    customer: CUSTOMER_SUMMARY,
    details: { amountAud: '10000.00' },
    createdAt: NOW,
    ageSeconds: 1200,
    dueAt: null,
    isOverdue: false,
    isAnswered: false,
    closedAt: null,
    outcome: null,
    reason: null,
    closedByEmail: null,
    subject: buildFlaggedTransfer({
      laterStatuses: ['processing'],
      providerResponse: { status: 'no_response', detail: 'HTTP 503', receivedAt: NOW },
    }),
    outcomes: ['paid_out', 'refunded'],
    notes: [],
    messages: [],
    ...overrides,
  };
}
