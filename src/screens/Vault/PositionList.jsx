import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { Card } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/rows/ListRow';
import { getAssetName } from '../../constants/currencies';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';

const isPositive = (value) => new Big(value).gt(0);
const compareDescending = (key) => (first, second) => new Big(second[key]).cmp(first[key]);

function PositionRow({ asset, direction = 'deposit', ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<AssetIcon asset={asset} />}
      title={getAssetName(asset)}
      onPress={() => navigation.navigate('VaultMove', { direction, asset })}
      {...rowProps}
    />
  );
}

function EarningRow({ position: { asset, balance, aprPct, valueAud, accruedThisMonthAud } }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const amount = formatBalance(accruedThisMonthAud, 'AUD', { isSigned: true });
  return (
    <PositionRow
      asset={asset}
      subtitle={`${formatBalance(balance, asset, { isAbbreviated: true })} · ${formatPercent(aprPct)}`}
      isSubtitleAmount
      value={formatBalance(valueAud, 'AUD')}
      valueCaption={
        isPositive(accruedThisMonthAud) ? t('vault.positions.accrued', { amount }) : null
      }
      valueCaptionColor="positive"
    />
  );
}

function OfferRow({ position: { asset, aprPct, walletAmount, walletYearlyInterestAud } }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const formatBalance = useBalanceFormatter();

  function describeWallet() {
    if (!isPositive(walletAmount)) return t('vault.positions.emptyWallet');
    if (!isPositive(walletYearlyInterestAud)) {
      return t('vault.deposit.available', {
        amount: formatBalance(walletAmount, asset, { isAbbreviated: true }),
      });
    }
    return t('vault.positions.potential', {
      amount: formatBalance(walletYearlyInterestAud, 'AUD'),
    });
  }

  return (
    <PositionRow
      asset={asset}
      subtitle={describeWallet()}
      value={t('vault.apr', { rate: formatPercent(aprPct) })}
      valueColor="positive"
    />
  );
}

function ZeroRateRow({ position: { asset, balance, valueAud } }) {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormatter();
  const balanceProps = isPositive(balance) && {
    direction: 'withdrawal',
    value: formatBalance(valueAud, 'AUD'),
    valueCaption: formatBalance(balance, asset, { isAbbreviated: true }),
  };
  return <PositionRow asset={asset} subtitle={t('vault.positions.zeroRate')} {...balanceProps} />;
}

function PositionSection({ title, positions, Row }) {
  if (positions.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Card padding="listRows">
        {positions.map((position) => (
          <Row key={position.asset} position={position} />
        ))}
      </Card>
    </>
  );
}

/** Separates what earns, what could earn, and the assets whose rate is zero. */
export function PositionList({ positions }) {
  const { t } = useTranslation();
  const payingPositions = positions.filter(({ aprPct }) => isPositive(aprPct));
  const earningPositions = payingPositions
    .filter(({ balance }) => isPositive(balance))
    .sort(compareDescending('valueAud'));
  const offeredPositions = payingPositions
    .filter(({ balance, walletAmount }) => !isPositive(balance) || isPositive(walletAmount))
    .sort(compareDescending('aprPct'))
    .sort(compareDescending('walletYearlyInterestAud'));
  const offerTitleKey = earningPositions.length > 0 ? 'earnMore' : 'startEarning';

  return (
    <>
      <PositionSection
        title={t('vault.positions.earning')}
        positions={earningPositions}
        Row={EarningRow}
      />
      <PositionSection
        title={t(`vault.positions.${offerTitleKey}`)}
        positions={offeredPositions}
        Row={OfferRow}
      />
      <PositionSection
        title={t('vault.positions.notEarning')}
        positions={positions.filter(({ aprPct }) => !isPositive(aprPct))}
        Row={ZeroRateRow}
      />
    </>
  );
}
