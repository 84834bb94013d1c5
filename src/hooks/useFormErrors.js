import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../utils/getErrorMessage';

/**
 * Routes an API error, or each of its `fieldErrors`, to the form field that `params.field` names.
 * One without such a field becomes `formErrorMessage`, which the next submit clears.
 */
export function useFormErrors({ control, getValues, setError }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });

  function showFieldError(error, { shouldFocus }) {
    const fieldName = error.params?.field;
    const isFieldError = fieldName !== undefined && getValues(fieldName) !== undefined;
    const message = getErrorMessage(t, error);
    setError(
      isFieldError ? fieldName : 'root',
      { message },
      { shouldFocus: isFieldError && shouldFocus },
    );
  }

  function showApiError(error) {
    const fieldErrors = error.params?.fieldErrors ?? [error];
    fieldErrors.forEach((item, index) => showFieldError(item, { shouldFocus: index === 0 }));
  }

  return { showApiError, formErrorMessage: errors.root?.message };
}
