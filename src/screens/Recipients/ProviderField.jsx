import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';

/** Takes the mobile money provider or the bank. In Australia, a BSB identifies the bank. */
export function ProviderField({ control, corridor, method, onSubmit }) {
  const { t } = useTranslation();

  if (corridor.countryCode === 'AU') {
    return (
      <TextField
        control={control}
        name="providerCode"
        rules={{ required: t('recipients.provider.bsb.required') }}
        label={t('recipients.provider.bsb.label')}
        hint={t('recipients.provider.bsb.hint')}
        autoComplete="off"
        inputMode="numeric"
        maxLength={32}
        returnKeyType="next"
        onSubmitEditing={onSubmit}
      />
    );
  }

  const providers = method === 'bank' ? corridor.banks : corridor.mobileMoney;
  return (
    <SelectField
      control={control}
      name="providerCode"
      rules={{ required: t(`recipients.provider.${method}.required`) }}
      label={t(`recipients.provider.${method}.label`)}
      options={providers.map(({ providerCode, name }) => ({ value: providerCode, label: name }))}
    />
  );
}
