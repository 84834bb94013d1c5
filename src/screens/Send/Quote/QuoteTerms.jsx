import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/text/Text';
import { isLocalPayout } from '../../../utils/isLocalPayout';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';

export function QuoteTerms({ draft: { quote, terms }, recipient, rollingLimitDays }) {
  const { t } = useTranslation();
  const separator = useIsNarrowScreen() ? '\n' : ' · ';
  if (!terms) return null;

  const arrival = t(`send.quote.arrivals.${terms.deliveryEstimate}`);
  const cost =
    quote &&
    !isLocalPayout(recipient) &&
    t('send.quote.totalCost', { costAud: quote.totalCostAud });
  const limit = t('send.quote.remainingLimit', {
    limitAud: terms.remainingLimitAud,
    dayCount: rollingLimitDays,
  });

  return (
    <Text variant="caption" color="textSecondary" className="text-center">
      {`${[arrival, cost].filter(Boolean).join(separator)}\n${limit}`}
    </Text>
  );
}
