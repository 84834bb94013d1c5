import { WithdrawalResultScreen } from './WithdrawalResultScreen';
import { ClosingWithdrawalScreen, WithdrawScreen } from './WithdrawScreen';

export const withdrawRoutes = [
  { name: 'Withdraw', component: WithdrawScreen, path: 'withdraw', isVerificationRequired: true },
  { name: 'ClosingWithdrawal', component: ClosingWithdrawalScreen },
  { name: 'WithdrawalResult', component: WithdrawalResultScreen },
];
