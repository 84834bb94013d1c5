import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms/SelectField';
import { useCorridorOptions } from '../../components/sheets/CorridorSheet';

export function CountryField({ control, corridors, onChange }) {
  const { t } = useTranslation();
  const options = useCorridorOptions(corridors);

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
