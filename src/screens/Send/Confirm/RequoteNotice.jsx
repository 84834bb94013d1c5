import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useTransferFormatters } from '../../../hooks/useTransferFormatters';
import { getFirstName } from '../../../utils/names';

/** Says why the previous quote was replaced, and how `quote` differs from it. */
export function RequoteNotice({ requote: { code, previousQuote }, quote }) {
  const { t } = useTranslation();
  const { formatAmount, formatAud, formatPayout } = useTransferFormatters();

  if (quote.id === previousQuote.id) return null;

  function describeDifference() {
    if (quote.sendAud !== previousQuote.sendAud) {
      return t('send.confirm.requote.sendAud', {
        amount: formatAud(quote.sendAud),
        previousAmount: formatAud(previousQuote.sendAud),
      });
    }
    if (quote.receiveAmount !== previousQuote.receiveAmount) {
      return t('send.confirm.requote.receiveAmount', {
        name: getFirstName(quote.recipient.name),
        amount: formatPayout(quote),
        previousAmount: formatPayout(previousQuote),
      });
    }
    if (quote.sourceAmount !== previousQuote.sourceAmount) {
      return t('send.confirm.requote.sourceAmount', {
        amount: formatAmount(quote.sourceAmount, quote.sourceAsset),
        previousAmount: formatAmount(previousQuote.sourceAmount, quote.sourceAsset),
      });
    }
    return t('send.confirm.requote.unchanged');
  }

  return (
    <Notice
      icon="refresh"
      title={t(`send.confirm.requote.${code}`)}
      message={describeDifference()}
    />
  );
}
