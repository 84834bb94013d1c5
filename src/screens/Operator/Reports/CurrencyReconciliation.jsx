import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { DetailRow } from '../../../components/rows/DetailRow';
import { Text } from '../../../components/text/Text';
import { getAssetName } from '../../../constants/currencies';
import { useFormatters } from '../../../hooks/useFormatters';

const DIRECTIONS = {
  in: { getAmount: (line) => new Big(line.amountIn), color: 'positive' },
  out: { getAmount: (line) => new Big(line.amountOut).neg(), color: 'text' },
};

function Movements({ currency, lines, direction }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { getAmount, color } = DIRECTIONS[direction];
  const movements = lines.filter((line) => !getAmount(line).eq(0));
  if (movements.length === 0) return null;

  return (
    <>
      <Text variant="caption" weight="semibold" className="pt-2.5">
        {t(`reports.reconciliation.${direction}`)}
      </Text>
      {movements.map((line) => (
        <DetailRow
          key={line.account}
          label={t(`reports.accounts.${line.account}`)}
          value={formatAmount(getAmount(line), currency, { isSigned: true })}
          valueColor={color}
        />
      ))}
    </>
  );
}

/** Leads from the opening balance of one currency to its closing balance. */
export function CurrencyReconciliation({ reconciliation, isToday }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { currency, openingBalance, lines, closingBalance } = reconciliation;

  return (
    <>
      <SectionHeader
        title={currency === 'AUD' ? t('trade.australianDollars') : getAssetName(currency)}
      />
      <Card padding="detailRows">
        <DetailRow
          label={t('reports.reconciliation.opening')}
          value={formatAmount(openingBalance, currency)}
        />
        {Object.keys(DIRECTIONS).map((direction) => (
          <Movements key={direction} currency={currency} lines={lines} direction={direction} />
        ))}
        <Divider />
        <DetailRow
          label={t(isToday ? 'reports.reconciliation.current' : 'reports.reconciliation.closing')}
          value={formatAmount(closingBalance, currency)}
        />
      </Card>
    </>
  );
}
