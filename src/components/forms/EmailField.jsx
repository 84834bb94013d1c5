import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

const EMAIL_PATTERN = /^\s*[^\s@,;:<>]+@[^\s@,;:<>.]+(\.[^\s@,;:<>.]+)+\s*$/;

export function EmailField({ requiredMessage, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('common.email.label')}
      rules={{
        required: requiredMessage ?? t('common.email.required'),
        pattern: { value: EMAIL_PATTERN, message: t('common.email.invalid') },
      }}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}
