import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '../../../components/text/AmountText';
import { AssetIcon } from '../../../components/graphics/AssetIcon';
import { Card } from '../../../components/layout/Card';
import { DarkCard } from '../../../components/layout/DarkCard';
import { ListRow } from '../../../components/rows/ListRow';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { SegmentedControl } from '../../../components/buttons/SegmentedControl';
import { ListSkeleton, Skeleton } from '../../../components/feedback/Skeleton';
import { Text } from '../../../components/text/Text';
import { getAssetName } from '../../../constants/currencies';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useListPositionsQuery } from '../../../services/operatorApi';
import { POLLING_INTERVAL_MS } from '../polling';

/** The fields of a Position that each measure displays. */
const MEASURES = {
  liabilities: { amountField: 'customerLiabilities', audField: 'customerLiabilitiesAud' },
  net: { amountField: 'netPosition', audField: 'netPositionAud', isSigned: true },
};

function getAmountColor(amount, { isSigned }) {
  if (!isSigned || new Big(amount).eq(0)) return 'text';
  return new Big(amount).gt(0) ? 'positive' : 'negative';
}

/** @param {{ positions: import('../../../services/operatorApi').Position[], measure: string }} props */
function TotalCard({ positions, measure }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const { audField, isSigned } = MEASURES[measure];
  const totalAud = positions.reduce(
    (sum, position) => sum.plus(position[audField] ?? 0),
    new Big(0),
  );

  return (
    <DarkCard className="gap-1">
      <Text variant="caption" color="textSecondary">
        {t(`operator.positions.${measure}.total`)}
      </Text>
      <AmountText
        isNumeric
        isFractionMuted={!isSigned}
        text={formatAud(totalAud, { isSigned })}
        color={getAmountColor(totalAud, { isSigned })}
      />
      <Text variant="caption" color="textSecondary">
        {t(`operator.positions.${measure}.explanation`)}
      </Text>
    </DarkCard>
  );
}

function PositionRow({ position, measure }) {
  const { t } = useTranslation();
  const { formatAmount, formatAud } = useFormatters();
  const { amountField, audField, isSigned } = MEASURES[measure];
  const { currency, [amountField]: amount, [audField]: valueAud } = position;
  const isCash = currency === 'AUD';

  return (
    <ListRow
      leading={<AssetIcon asset={currency} />}
      title={isCash ? currency : getAssetName(currency)}
      subtitle={
        isCash ? t('trade.australianDollars') : formatAmount(amount, currency, { isSigned })
      }
      value={
        valueAud === null ? t('operator.positions.noPrice') : formatAud(valueAud, { isSigned })
      }
      valueColor={valueAud === null ? 'warning' : getAmountColor(amount, { isSigned })}
    />
  );
}

function PositionsSkeleton() {
  return (
    <>
      <Skeleton className="h-36 rounded-card" />
      <ListSkeleton rowCount={7} />
    </>
  );
}

export function PositionsScreen() {
  const { t } = useTranslation();
  const positionsQuery = useListPositionsQuery(undefined, usePollingOptions(POLLING_INTERVAL_MS));
  const [measure, setMeasure] = useState('liabilities');

  return (
    <Screen title={t('operator.links.positions.title')} refreshQuery={positionsQuery}>
      <SegmentedControl
        label={t('operator.positions.measure')}
        options={Object.keys(MEASURES).map((value) => ({
          value,
          label: t(`operator.positions.${value}.label`),
        }))}
        value={measure}
        onChange={setMeasure}
      />
      <QueryState query={positionsQuery} skeleton={<PositionsSkeleton />}>
        {({ items }) => (
          <>
            <TotalCard positions={items} measure={measure} />
            <Card padding="listRows">
              {items.map((position) => (
                <PositionRow key={position.currency} position={position} measure={measure} />
              ))}
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
