import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/rows/ListRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Text } from '../../components/text/Text';
import { ASSETS } from '../../constants/currencies';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { abbreviateAmount } from './abbreviateAmount';

const hasBalance = (position) => new Big(position.balance).gt(0);

/** Puts deposited assets first, by value, and then the others, by APR. */
function comparePositions(first, second) {
  return (
    hasBalance(second) - hasBalance(first) ||
    new Big(second.valueAud).cmp(first.valueAud) ||
    new Big(second.aprPct).cmp(first.aprPct)
  );
}

function PositionRow({ position }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const { asset, balance, aprPct, accruedThisMonth } = position;
  const formatShortAmount = (value, options) =>
    formatBalance(abbreviateAmount(value), asset, options);
  const hasInterest = new Big(accruedThisMonth).gt(0);

  return (
    <ListRow
      leading={<AssetIcon asset={asset} size={40} />}
      title={ASSETS[asset].name}
      subtitle={hasBalance(position) ? formatShortAmount(balance) : t('vault.positions.empty')}
      isSubtitleAmount
      value={t('vault.apr', { rate: formatPercent(aprPct) })}
      valueColor={new Big(aprPct).gt(0) ? 'positive' : 'textSecondary'}
      valueCaption={hasInterest ? formatShortAmount(accruedThisMonth, { isSigned: true }) : null}
      onPress={() => navigation.navigate('VaultMove', { direction: 'deposit', asset })}
    />
  );
}

export function PositionList({ positions }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('vault.positions.title')}>
        <Text variant="caption" color="textSecondary">
          {t('vault.positions.terms')}
        </Text>
      </SectionHeader>
      <Card padding="listRows">
        {[...positions].sort(comparePositions).map((position) => (
          <PositionRow key={position.asset} position={position} />
        ))}
      </Card>
    </>
  );
}
