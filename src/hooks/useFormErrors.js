import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../utils/getErrorMessage';

/**
 * Routes an API error to the form field that `error.params.field` names. An error without such a
 * field becomes `formErrorMessage`, which the next submit clears.
 */
export function useFormErrors({ control, getValues, setError }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });

  function showApiError(error) {
    const fieldName = error.params?.field;
    const isFieldError = fieldName !== undefined && getValues(fieldName) !== undefined;
    const message = getErrorMessage(t, error);
    setError(isFieldError ? fieldName : 'root', { message }, { shouldFocus: isFieldError });
  }

  return { showApiError, formErrorMessage: errors.root?.message };
}
