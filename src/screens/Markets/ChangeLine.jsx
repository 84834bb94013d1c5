import { Text } from '../../components/text/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { getChangeColor } from '../../utils/priceChange';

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
