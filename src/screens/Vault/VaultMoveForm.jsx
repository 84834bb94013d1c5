import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AmountInput } from '../../components/forms/AmountInput';
import { BalancePresets } from '../../components/buttons/BalancePresets';
import { Card } from '../../components/layout/Card';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { Footnote } from '../../components/text/Footnote';
import { LinkCard } from '../../components/layout/LinkCard';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/buttons/SegmentedControl';
import { getAssetName } from '../../constants/currencies';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { AssetSelector } from './AssetSelector';
import { ProjectionCard } from './ProjectionCard';
import { RiskNotice } from './RiskNotice';
import { DIRECTIONS, useVaultMoveForm } from './useVaultMoveForm';
import { VaultMoveFooter } from './VaultMoveFooter';

function BuyAssetCard({ asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      icon="add"
      title={t('trade.titles.buy', { asset, assetName: getAssetName(asset) })}
      subtitle={t('vault.form.buyMessage')}
      onPress={() => navigation.navigate('TradeTicket', { asset, side: 'buy' })}
    />
  );
}

export function VaultMoveForm({ vault, walletBalances, params }) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const form = useVaultMoveForm({ vault, walletBalances, params });
  const { direction, asset, amount, sourceBalances, hasBalance, changeSelection } = form;

  const isFirstDeposit = direction === 'deposit' && Number(vault.totalValueAud) === 0;
  const balance = sourceBalances[asset];
  const balanceMessage = t(`vault.${direction}.available`, {
    amount: formatBalance(balance, asset),
  });

  return (
    <Screen title={t('common.tabs.Vault')} footer={<VaultMoveFooter form={form} />}>
      <SegmentedControl
        label={t('vault.form.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`vault.${value}.action`) }))}
        value={direction}
        onChange={(value) => changeSelection({ direction: value })}
      />
      <Card>
        <AmountInput
          amount={amount}
          label={t(`vault.${direction}.amount`)}
          hint={balanceMessage}
          errorMessage={form.isInsufficient ? balanceMessage : null}
          trailing={
            <AssetSelector
              assets={form.assets}
              asset={asset}
              balances={sourceBalances}
              onChange={(value) => changeSelection({ asset: value })}
            />
          }
        />
      </Card>
      <BalancePresets
        balance={balance}
        onSelect={(value) => amount.field.onChange(formatAmountInput(value))}
      />
      {!hasBalance && direction === 'deposit' && !form.isZeroRate ? (
        <BuyAssetCard asset={asset} />
      ) : null}
      {isFirstDeposit && hasBalance ? <RiskNotice /> : null}
      {form.isZeroRate ? (
        <Notice message={t('vault.form.zeroRate', { assetName: getAssetName(asset) })} />
      ) : (
        <>
          <ProjectionCard
            asset={asset}
            balance={form.newVaultBalance}
            aprPct={form.aprPct}
            nextPaymentDate={vault.nextPaymentDate}
          />
          <Footnote>{t('vault.form.terms')}</Footnote>
        </>
      )}
      <DiscardGuard isDirty={amount.field.value !== ''} />
    </Screen>
  );
}
