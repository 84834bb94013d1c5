import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../../components/graphics/AssetIcon';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { DateField } from '../../../components/forms/DateField';
import { DecisionSheet } from '../../../components/sheets/DecisionSheet';
import { DetailHeader } from '../../../components/layout/DetailHeader';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FooterHint } from '../../../components/forms/FooterHint';
import { Footnote } from '../../../components/text/Footnote';
import { Screen } from '../../../components/layout/Screen';
import { TextField } from '../../../components/forms/TextField';
import { getAssetName } from '../../../constants/currencies';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  useDeleteInterestRateMutation,
  useSetInterestRateMutation,
} from '../../../services/vaultApi';
import { parseAmount } from '../../../utils/parseAmount';
import { useDecisionDisabledReason } from '../useDecisionDisabledReason';

// These mirror InterestRateRequest in the API contract.
const APR_DECIMALS = 2;
const MAXIMUM_APR_PCT = '99.99';

/** Returns the typed percentage as a plain decimal string, or null if it is not a valid APR. */
function parseAprPct(text, language) {
  const { value } = parseAmount(text, { language, currency: '%', decimals: APR_DECIMALS });
  return value !== null && new Big(value).lte(MAXIMUM_APR_PCT) ? value : null;
}

function DeleteRateButton({ asset, effectiveFrom, isDisabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const [deleteInterestRate] = useDeleteInterestRateMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        label={t('vault.rates.deletion.action')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <DecisionSheet
        isDestructive
        isVisible={isConfirming}
        textKey="vault.rates.deletion"
        textParams={{ assetName: getAssetName(asset), date: formatDate(effectiveFrom) }}
        onSubmit={() => deleteInterestRate({ asset, effectiveFrom })}
        onSuccess={() => navigation.popTo('OperatorInterestRates')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function InterestRateFormScreen({ navigation, route }) {
  const { asset, currentAprPct, businessDate, scheduledRate } = route.params;
  const { t, i18n } = useTranslation();
  const { formatAmountInput, formatDate, formatPercent } = useFormatters();
  const disabledReason = useDecisionDisabledReason();
  const [setInterestRate] = useSetInterestRateMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      aprText: scheduledRate ? formatAmountInput(scheduledRate.aprPct) : '',
      startDate: scheduledRate?.effectiveFrom ?? businessDate,
    },
  });
  const { aprText, startDate } = useWatch({ control });

  const assetName = getAssetName(asset);
  const aprPct = parseAprPct(aprText, i18n.language);
  const validateApr = (text) =>
    parseAprPct(text, i18n.language) !== null || t('vault.rates.aprInvalid');

  const footer = (
    <>
      <FooterHint message={disabledReason} />
      <ButtonRow>
        {scheduledRate ? (
          <DeleteRateButton
            asset={asset}
            effectiveFrom={scheduledRate.effectiveFrom}
            isDisabled={disabledReason !== null}
          />
        ) : null}
        <Button
          label={t('vault.rates.review')}
          isDisabled={disabledReason !== null}
          onPress={handleSubmit(() => setIsConfirming(true))}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={t('vault.rates.formTitle', { assetName })} footer={footer}>
      <DetailHeader
        icon={<AssetIcon asset={asset} size={64} />}
        amount={formatPercent(currentAprPct)}
        caption={t('vault.rates.current')}
      />
      <TextField
        control={control}
        name="aprText"
        label={t('vault.rates.aprLabel')}
        rules={{ validate: validateApr }}
        inputMode="decimal"
        autoComplete="off"
      />
      <DateField
        control={control}
        name="startDate"
        label={t('vault.rates.startLabel')}
        minimumDate={businessDate}
      />
      <Footnote>{t('vault.rates.explanation')}</Footnote>
      <DecisionSheet
        isVisible={isConfirming}
        textKey="vault.rates.decision"
        textParams={{ assetName, rate: formatPercent(aprPct ?? 0), date: formatDate(startDate) }}
        onSubmit={() =>
          setInterestRate({
            asset,
            aprPct,
            effectiveFrom: startDate,
            previousEffectiveFrom: scheduledRate?.effectiveFrom,
          })
        }
        onSuccess={() => navigation.popTo('OperatorInterestRates')}
        onClose={() => setIsConfirming(false)}
      />
      <DiscardGuard isDirty={formState.isDirty} />
    </Screen>
  );
}
