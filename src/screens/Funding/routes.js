import { BankDepositDetailScreen } from './BankDepositDetailScreen';
import { ChargebackDetailScreen } from './ChargebackDetailScreen';
import { CorrectionDetailScreen } from './CorrectionDetailScreen';
import { FundingDetailScreen } from './FundingDetailScreen';
import { FundingResultScreen } from './FundingResultScreen';
import { FundWalletScreen } from './FundWalletScreen';

export const fundingRoutes = [
  { name: 'FundWallet', component: FundWalletScreen, path: 'fund' },
  { name: 'BankDepositDetail', component: BankDepositDetailScreen, path: 'deposits/:depositId' },
  { name: 'FundingResult', component: FundingResultScreen },
  { name: 'FundingDetail', component: FundingDetailScreen, path: 'fundings/:fundingId' },
  {
    name: 'ChargebackDetail',
    component: ChargebackDetailScreen,
    path: 'chargebacks/:chargebackId',
  },
  {
    name: 'CorrectionDetail',
    component: CorrectionDetailScreen,
    path: 'corrections/:correctionId',
  },
];
