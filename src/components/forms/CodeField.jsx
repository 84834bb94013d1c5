import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

const MAXIMUM_LENGTH = 32;

/** The field `code`, for a single-use code. The server ignores its spaces and dashes. */
export function CodeField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="code"
      rules={{ required: t('security.code.required') }}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoCorrect={false}
      maxLength={MAXIMUM_LENGTH}
      {...props}
    />
  );
}
