import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountInput } from '../../components/AmountInput';
import { BalancePresets } from '../../components/BalancePresets';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FooterHint } from '../../components/FooterHint';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { ASSETS } from '../../constants/currencies';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { useResultNavigation } from '../../hooks/useResultNavigation';
import { buildVaultMoveRequest } from '../../services/vaultApi';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { AssetSelector } from './AssetSelector';
import { ProjectionCard } from './ProjectionCard';
import { DIRECTIONS, useVaultMoveForm } from './useVaultMoveForm';

function BuyAssetCard({ asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card padding="listRows">
      <ListRow
        hasChevron
        leading={<IconCircle tone="positive" icon="add" />}
        title={t('vault.form.buyTitle', { asset, assetName: ASSETS[asset].name })}
        subtitle={t('vault.form.buyMessage')}
        onPress={() => navigation.navigate('TradeTicket', { asset, side: 'buy' })}
      />
    </Card>
  );
}

function SubmitButton({ form: { direction, asset, amount, isEmpty, isInsufficient } }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const showResult = useResultNavigation();
  const moneyAction = useMoneyAction();
  const [error, setError] = useState();

  function getDisabledReason() {
    if (moneyAction.disabledReason) return moneyAction.disabledReason;
    if (role === 'operator' && direction === 'deposit') return t('errors.customers_only');
    if (isInsufficient) return t('common.insufficientBalance');
    return isEmpty ? t('vault.form.amountRequired') : null;
  }

  async function submitMove() {
    const outcome = await moneyAction.submit(
      buildVaultMoveRequest({ direction, asset, amount: amount.value }),
    );
    setError(outcome.error);
    if (outcome.data) showResult('VaultMoveResult', { move: outcome.data });
  }

  const disabledReason = getDisabledReason();
  return (
    <>
      <Notice tone="negative" message={error && getErrorMessage(t, error)} />
      <FooterHint message={disabledReason} />
      <Button
        label={t(`vault.${direction}.submit`, { asset })}
        isDisabled={disabledReason !== null}
        isLoading={moneyAction.isSubmitting}
        onPress={submitMove}
      />
    </>
  );
}

export function VaultMoveForm({ vault, walletBalances, params }) {
  const { t } = useTranslation();
  const { formatAmount, formatAmountInput } = useFormatters();
  const form = useVaultMoveForm({ vault, walletBalances, params });
  const { direction, asset, amount, sourceBalances, changeSelection } = form;

  const balance = sourceBalances[asset];
  const hasBalance = new Big(balance).gt(0);
  const balanceMessage = t(`vault.${direction}.available`, {
    amount: formatAmount(balance, asset),
  });

  return (
    <Screen title={t('common.tabs.Vault')} footer={<SubmitButton form={form} />}>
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
              asset={asset}
              balances={sourceBalances}
              onChange={(value) => changeSelection({ asset: value })}
            />
          }
        />
      </Card>
      {hasBalance ? (
        <BalancePresets
          balance={balance}
          onSelect={(value) => amount.field.onChange(formatAmountInput(value))}
        />
      ) : null}
      {!hasBalance && direction === 'deposit' ? <BuyAssetCard asset={asset} /> : null}
      <ProjectionCard
        asset={asset}
        balance={form.newVaultBalance}
        aprPct={form.aprPct}
        nextPaymentDate={vault.nextPaymentDate}
      />
      <Text variant="caption" color="textSecondary" className="px-1">
        {t('vault.form.terms')}
      </Text>
      <DiscardGuard isDirty={amount.field.value !== ''} />
    </Screen>
  );
}
