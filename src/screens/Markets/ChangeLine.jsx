import { useTranslation } from 'react-i18next';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { getChangeColor } from '../../utils/priceChange';

/** Words the period of `range`, or its start if the history reaches back only to `measuredSince`. */
export function useRangePeriod(range, measuredSince) {
  const { t } = useTranslation();
  const { formatShortTimestamp } = useFormatters();
  if (!measuredSince) return t(`markets.periods.${range}`);
  return t('markets.periods.since', { date: formatShortTimestamp(measuredSince) });
}

/** Shows a change such as "+$112.40 (1.67%) past week". `amountText` carries the sign. */
export function ChangeLine({ amountText, changePct, period }) {
  const { formatPercent } = useFormatters();
  return (
    <Text color="textSecondary">
      <Text variant="row" isNumeric color={getChangeColor(changePct)}>
        {`${amountText} (${formatPercent(changePct)})`}
      </Text>
      {` ${period}`}
    </Text>
  );
}
