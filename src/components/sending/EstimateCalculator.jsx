import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { DEFAULT_COUNTRY_CODE } from '../../constants/currencies';
import { estimateChanged, selectEstimate } from '../../features/estimateSlice';
import { SAMPLE_SEND_AUD, useEstimateDraft } from '../../hooks/useEstimateDraft';
import { useListCorridorsQuery } from '../../services/corridorsApi';
import { getDraftSendAud, getInitialAmount } from '../../utils/transferAmounts';
import { QueryState } from '../feedback/QueryState';
import { CorridorSheet } from '../sheets/CorridorSheet';
import { QuoteRow } from './QuoteRow';
import { CalculatorSkeleton, EstimateError, TransferCalculator } from './TransferCalculator';

function CorridorCalculator({ corridor, corridors }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { countryCode, payoutCurrency } = corridor;
  const { amount: storedAmount } = useSelector(selectEstimate);
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const [initialAmount] = useState(() =>
    getInitialAmount(storedAmount ?? { sendAud: SAMPLE_SEND_AUD }, corridor),
  );
  const draft = useEstimateDraft({ corridor, initialAmount });
  const { typedField, amount, quote, terms } = draft;
  const hasTyped = useHasChanged(`${typedField}:${amount.value}`);

  const storeAmount = useEffectEvent(() => {
    const fields = { payoutCurrency, sendAud: getDraftSendAud(draft), [typedField]: amount.value };
    dispatch(estimateChanged({ countryCode, amount: amount.value && fields }));
  });
  useEffect(() => {
    if (hasTyped) storeAmount();
  }, [hasTyped, typedField, amount.value, quote?.sendAud]);

  return (
    <>
      <TransferCalculator
        draft={draft}
        destination={corridor}
        receiveLabel={t('rates.calculator.theyGet', {
          country: t(`common.countries.${countryCode}`),
        })}
        onChangeCountry={() => setIsChoosingCountry(true)}
      >
        <QuoteRow
          label={t('send.labels.arrives')}
          value={terms && t(`send.estimates.${terms.deliveryEstimate}`)}
        />
      </TransferCalculator>
      <EstimateError draft={draft} />
      <CorridorSheet
        isVisible={isChoosingCountry}
        corridors={corridors}
        value={countryCode}
        onChange={(code) => dispatch(estimateChanged({ countryCode: code, amount: storedAmount }))}
        onClose={() => setIsChoosingCountry(false)}
      />
    </>
  );
}

/** Whether `value` has ever differed from its first value. */
function useHasChanged(value) {
  const [firstValue] = useState(value);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && value !== firstValue) setHasChanged(true);
  return hasChanged;
}

/** Prices a transfer to any destination, and keeps what is typed for the next transfer. */
export function EstimateCalculator() {
  const query = useListCorridorsQuery();
  const countryCode = useSelector(selectEstimate).countryCode ?? DEFAULT_COUNTRY_CODE;

  return (
    <QueryState isInline query={query} skeleton={<CalculatorSkeleton />}>
      {(corridors) => (
        <CorridorCalculator
          // Another country starts a new draft from the stored amount.
          key={countryCode}
          corridor={corridors.find((corridor) => corridor.countryCode === countryCode)}
          corridors={corridors}
        />
      )}
    </QueryState>
  );
}
