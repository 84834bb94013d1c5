import { useTranslation } from 'react-i18next';
import { Flag } from '../../components/graphics/Flag';
import { SelectField } from '../../components/forms/SelectField';

export function CountryField({ control, corridors, onChange }) {
  const { t, i18n } = useTranslation();
  const options = corridors
    .map(({ countryCode, payoutCurrency }) => ({
      value: countryCode,
      label: t(`common.countries.${countryCode}`),
      description: t('recipients.country.currency', { payoutCurrency }),
      leading: <Flag countryCode={countryCode} size={28} />,
    }))
    .sort((left, right) => left.label.localeCompare(right.label, i18n.language));

  return (
    <SelectField
      control={control}
      name="countryCode"
      rules={{
        required: t('recipients.country.required'),
        onChange: (event) => onChange(event.target.value),
      }}
      label={t('recipients.country.label')}
      options={options}
    />
  );
}
