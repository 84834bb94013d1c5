import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';

// Mirrors Purpose in the API contract.
const PURPOSES = [
  'family_support',
  'education',
  'medical',
  'housing',
  'savings',
  'goods_and_services',
  'gift',
];

/** What the report of an international transfer needs to know of its recipient. */
export function ReportFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="town"
        rules={{ validate: (town) => town.trim() !== '' || t('recipients.town.required') }}
        label={t('recipients.town.label')}
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={60}
        returnKeyType="done"
      />
      <SelectField
        control={control}
        name="purpose"
        rules={{ required: t('recipients.purpose.required') }}
        label={t('recipients.purpose.label')}
        hint={t('recipients.purpose.hint')}
        options={PURPOSES.map((value) => ({
          value,
          label: t(`recipients.purpose.options.${value}`),
        }))}
      />
    </>
  );
}
