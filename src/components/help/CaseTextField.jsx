import { useTranslation } from 'react-i18next';
import { TextField } from '../forms/TextField';

// Mirrors CaseText in the API contract.
const MAXIMUM_TEXT_LENGTH = 2000;

/** The field `text` of a case's message or note. Other props go to TextField. */
export function CaseTextField({ requiredMessage, ...fieldProps }) {
  const { t } = useTranslation();

  function validateText(text) {
    if (text.trim() === '') return requiredMessage ?? t('help.textRequired');
    return (
      text.length <= MAXIMUM_TEXT_LENGTH || t('help.textTooLong', { maximum: MAXIMUM_TEXT_LENGTH })
    );
  }

  return <TextField multiline name="text" rules={{ validate: validateText }} {...fieldProps} />;
}
