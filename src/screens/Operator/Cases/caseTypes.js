import { DepositCaseDetails, StatementCaseDetails } from '../Deposits/DepositCaseDetails';
import { DeclineEvidence, TransferEvidence } from '../Monitoring/Evidence';
import { ReportNumberField, SuspiciousMatterDetails } from '../Monitoring/SuspiciousMatterDetails';
import { RateJumpDetails } from '../Rates/RateJumpDetails';
import { ListDetails } from '../Sanctions/ListDetails';
import { MatchDetails } from '../Sanctions/MatchDetails';
import { PayoutCaseDetails } from '../Transfers/PayoutCaseDetails';
import { CardCaseDetails, FundingCaseDetails } from './CardCaseDetails';
import { ChargebackCaseDetails } from './ChargebackCaseDetails';
import { HelpCaseDetails } from './HelpCaseDetails';
import { NameChangeDetails } from './NameChangeDetails';

const PAYOUT_CASE = {
  Details: PayoutCaseDetails,
  destructiveOutcomes: ['refunded', 'payout_returned', 'debited', 'absorbed'],
};
const DEPOSIT_CASE = {
  Details: DepositCaseDetails,
  icon: 'business-outline',
  destructiveOutcomes: ['debited', 'absorbed', 'dismissed'],
};
const CARD_CASE = {
  Details: CardCaseDetails,
  icon: 'card-outline',
  destructiveOutcomes: ['failed', 'returned_to_wallet', 'debited', 'absorbed'],
};
const FUNDING_CASE = { ...CARD_CASE, Details: FundingCaseDetails };
const HELP_CASE = { Details: HelpCaseDetails, isReplyRequired: true };

/**
 * Each type has an `icon`, and its text in `cases.types`. `Details` shows `staffCase.subject`.
 * A type that is decided on a screen of its own has `getRoute(subjectId)`.
 * An outcome that needs more than a reason has its fields in `outcomeFields`, or its screen in
 * `outcomeRouteNames`.
 */
const CASE_TYPES = {
  verification: {
    icon: 'id-card-outline',
    getRoute: (submissionId) => ['OperatorKycReview', { submissionId }],
  },
  flagged_transfer: {
    icon: 'flag-outline',
    Details: PayoutCaseDetails,
    getRoute: (transferId) => ['OperatorTransfer', { transferId }],
  },
  stuck_payout: { ...PAYOUT_CASE, icon: 'hourglass-outline' },
  refused_payout: { ...PAYOUT_CASE, icon: 'close-circle-outline' },
  held_payout: { ...PAYOUT_CASE, icon: 'snow-outline' },
  uncollected_cash: { ...PAYOUT_CASE, icon: 'cash-outline' },
  contradicted_payout: { ...PAYOUT_CASE, icon: 'warning-outline' },
  unconfirmed_funding: FUNDING_CASE,
  mismatched_funding: FUNDING_CASE,
  late_funding: FUNDING_CASE,
  contradicted_funding: { ...CARD_CASE, icon: 'warning-outline' },
  unconfirmed_card_refund: CARD_CASE,
  contradicted_card_refund: { ...CARD_CASE, icon: 'warning-outline' },
  unmatched_deposit: { ...DEPOSIT_CASE, outcomeRouteNames: { assigned: 'OperatorAssignDeposit' } },
  foreign_deposit: DEPOSIT_CASE,
  reversed_deposit: { ...DEPOSIT_CASE, icon: 'arrow-undo-outline' },
  unmatched_reversal: { ...DEPOSIT_CASE, icon: 'arrow-undo-outline' },
  unreadable_statement: { icon: 'document-outline', Details: StatementCaseDetails },
  rate_jump: {
    icon: 'pulse-outline',
    Details: RateJumpDetails,
    destructiveOutcomes: ['rate_accepted'],
  },
  sanctions_match: {
    icon: 'ban-outline',
    Details: MatchDetails,
    destructiveOutcomes: ['confirmed'],
  },
  sanctions_list: { icon: 'cloud-offline-outline', Details: ListDetails },
  frozen_assets: { icon: 'lock-closed-outline', Details: MatchDetails },
  chargeback: { Details: ChargebackCaseDetails, icon: 'arrow-undo-outline' },
  unpaid_debt: { icon: 'wallet-outline', destructiveOutcomes: ['written_off'] },
  problem_report: { ...HELP_CASE, icon: 'chatbubble-ellipses-outline' },
  recall: { ...HELP_CASE, icon: 'arrow-undo-outline' },
  complaint: { ...HELP_CASE, icon: 'megaphone-outline' },
  self_freeze: { icon: 'snow-outline' },
  name_change: {
    icon: 'id-card-outline',
    Details: NameChangeDetails,
    destructiveOutcomes: ['name_rejected'],
  },
  split_transfers: { icon: 'layers-outline', Details: TransferEvidence },
  shared_account: { icon: 'people-outline', Details: TransferEvidence },
  first_week_card_money: { icon: 'flash-outline', Details: TransferEvidence },
  declined_cards: { icon: 'card-outline', Details: DeclineEvidence },
  suspicious_matter: {
    icon: 'alert-circle-outline',
    Details: SuspiciousMatterDetails,
    outcomeFields: { reported: ReportNumberField },
  },
  otc_request: { icon: 'briefcase-outline', getRoute: () => ['OperatorOtcQueue'] },
};

/** A type from a newer server still opens, with its notes and outcomes. */
export const getCaseType = (type) => CASE_TYPES[type] ?? { icon: 'folder-open-outline' };
