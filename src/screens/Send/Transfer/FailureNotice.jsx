import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { getFirstName } from '../../../utils/names';

/** Says why the payout of `transfer` failed and what to do next. It renders only after a failure. */
export function FailureNotice({ transfer: { failureCause, recipient, isWithdrawal } }) {
  const { t } = useTranslation();
  if (!failureCause) return null;
  if (isWithdrawal) {
    return (
      <Notice title={t('withdrawals.failure.title')} message={t('withdrawals.failure.advice')} />
    );
  }

  const getText = (key) =>
    t([`send.failures.${failureCause}.${key}`, `send.failures.other.${key}`], {
      name: getFirstName(recipient.name),
    });
  return <Notice title={getText('title')} message={getText('advice')} />;
}
