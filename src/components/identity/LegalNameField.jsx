import { useTranslation } from 'react-i18next';
import { TextField } from '../forms/TextField';

export function LegalNameField({ control }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="legalName"
      rules={{ required: t('verification.legalName.required') }}
      label={t('verification.legalName.label')}
      hint={t('verification.legalName.hint')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={120}
      returnKeyType="done"
    />
  );
}
