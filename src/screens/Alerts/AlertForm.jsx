import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PercentPresets } from '../../components/buttons/PercentPresets';
import { PushPermissionCard } from '../../components/feedback/PushPermissionCard';
import { AmountInput } from '../../components/forms/AmountInput';
import { FormFooter } from '../../components/forms/FormFooter';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { AlertList } from '../../components/rows/AlertRow';
import { Footnote } from '../../components/text/Footnote';
import { ASSET_DECIMALS } from '../../constants/currencies';
import { useAlertFormatters } from '../../hooks/useAlertFormatters';
import { useAmountField } from '../../hooks/useAmountField';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useCreateAlertMutation, useListAlertsQuery } from '../../services/alertsApi';
import { calculateChange } from '../../utils/priceChange';
import { showSuccessToast } from '../../utils/toasts';

function useDistanceHint({ subject, value, target }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { formatLevel } = useAlertFormatters(subject);
  if (!value) return null;

  const level = formatLevel(value);
  if (!target) return t('alerts.form.now', { level });
  const { changePct } = calculateChange(value, target);
  const distance = formatPercent(changePct.abs());
  return t(`alerts.form.${changePct.lt(0) ? 'below' : 'above'}`, { level, distance });
}

/**
 * Adds an alert for `subject`, which is `{ currency, countryCode? }` and now stands at `value`, and
 * lists the alerts that it has. `children` goes above the field. Other props go to the Screen.
 */
export function AlertForm({
  subject,
  value,
  label,
  presetsPct,
  trailing,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const { formatLevel } = useAlertFormatters(subject);
  const { countryCode, currency } = subject;
  const [createAlert] = useCreateAlertMutation();
  const { data: alerts = [] } = useListAlertsQuery();

  const form = useForm({ defaultValues: { target: '' } });
  const { control, formState } = form;
  const target = useAmountField({
    control,
    name: 'target',
    currency: countryCode ? currency : 'AUD',
    decimals: ASSET_DECIMALS,
  });

  function finishCreation(alert) {
    form.reset();
    Keyboard.dismiss();
    showSuccessToast(t('alerts.form.created', { level: formatLevel(alert.target) }));
  }

  const subjectFields = countryCode ? { countryCode } : { asset: currency };
  const saveAlert = () => createAlert({ ...subjectFields, target: target.value });
  const { submitForm } = useFormSubmit(form, saveAlert, {
    onSuccess: finishCreation,
    findResult: saveAlert,
  });
  const submitTarget = () =>
    Number(target.value) > 0
      ? submitForm()
      : form.setError('target', { message: t('alerts.form.required') }, { shouldFocus: true });

  return (
    <Screen
      {...screenProps}
      footer={
        <FormFooter control={control} label={t('alerts.form.submit')} onSubmit={submitTarget} />
      }
    >
      {children}
      <Card className="gap-3">
        <AmountInput
          amount={target}
          label={label}
          hint={useDistanceHint({ subject, value, target: target.value })}
          errorMessage={formState.errors.target?.message}
          trailing={trailing}
          onChangeText={() => form.clearErrors()}
        />
        <PercentPresets
          value={value}
          changesPct={presetsPct}
          onSelect={(level) =>
            form.setValue('target', formatAmountInput(level), { shouldValidate: true })
          }
        />
      </Card>
      <Footnote>{t(countryCode ? 'alerts.form.rate.note' : 'alerts.form.price.note')}</Footnote>
      <AlertList alerts={alerts.filter((alert) => alert.currency === currency)} />
      <PushPermissionCard
        title={t('alerts.form.pushTitle')}
        message={t('alerts.form.pushMessage')}
      />
    </Screen>
  );
}
