import { screen } from '@testing-library/react-native';
import { signedInRoutes } from '../../../src/navigation/signedInRoutes';
import { authRoutes } from '../../../src/screens/Auth/routes';
import { buildActivity } from '../../support/fixtures';
import { buildOrder, buildTrade } from '../../support/marketFixtures';
import { buildOtcRequest, toOperatorRequest } from '../../support/otcFixtures';
import { buildSchedule } from '../../support/scheduleFixtures';
import { buildTransfer } from '../../support/sendFixtures';
import { createTestApp } from '../../support/testApp';
import { buildVaultMove } from '../../support/vaultFixtures';

/** The params that the routes without a deep link require. */
const REQUIRED_PARAMS = {
  ChangePhone: { phone: null },
  ClosureStepResult: { action: 'refund' },
  ForfeitureDetail: { activity: buildActivity({ type: 'forfeiture', currency: 'BTC' }) },
  ForgotPassword: { email: '' },
  FundingResult: { fundingId: 'funding-1' },
  OperatorCorrectAddress: { customerId: 'user-1' },
  OperatorCorrectEmail: { customerId: 'user-1' },
  OperatorInterestRateForm: {
    asset: 'ETH',
    currentAprPct: '4',
    businessDate: '2027-01-10',
  },
  OperatorOtcQuote: { request: toOperatorRequest(buildOtcRequest()) },
  OrderResult: { order: buildOrder() },
  ReportProblem: { resourceType: 'trade', resourceId: 'trade-1', reference: 'BOAB-7K2M-Q9XW' },
  ResetPassword: { email: 'amina@boab.test' },
  SecondStep: { challenge: 'challenge-1' },
  ScheduleEdit: { schedule: buildSchedule() },
  ScheduleResult: { schedule: buildSchedule() },
  SendConfirm: { quoteRequest: { recipientId: 'recipient-1', sendAud: '100' } },
  TradeResult: { trade: buildTrade() },
  TransferResult: { transfer: buildTransfer() },
  VaultMoveResult: { move: buildVaultMove() },
  WithdrawalResult: { transfer: buildTransfer() },
};

/** Returns the params of a link to `path` that names an unknown resource and has no query string. */
function createLinkParams(path = '') {
  const names = path.match(/(?<=:)\w+/g);
  return names ? Object.fromEntries(names.map((name) => [name, 'unknown'])) : undefined;
}

async function openRoute({ name, path }, user) {
  await createTestApp({ user }).open(name, REQUIRED_PARAMS[name] ?? createLinkParams(path));
}

describe('each registered route', () => {
  it.each(authRoutes)('$name renders while signed out', async (route) => {
    await openRoute(route, null);

    expect(screen.UNSAFE_queryAllByType(route.component)).not.toHaveLength(0);
  });

  it.each(signedInRoutes)('$name renders while signed in', async (route) => {
    await openRoute(route, { role: route.isOperatorRequired ? 'operator' : 'customer' });

    expect(screen.UNSAFE_queryAllByType(route.component)).not.toHaveLength(0);
  });
});
