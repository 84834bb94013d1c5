import { useFormErrors } from './useFormErrors';
import { useSubmit } from './useSubmit';

/**
 * Provides `submitForm`, which validates a react-hook-form `form`, submits `sendRequest(values)`
 * and shows an error at its field. `findResult` also receives the values.
 *
 * @param {import('./useSubmit').SubmitOptions} [options]
 */
export function useFormSubmit(form, sendRequest, { findResult, ...options } = {}) {
  const { submit, isSubmitting } = useSubmit();
  const { showApiError, formErrorMessage } = useFormErrors(form);

  const submitForm = form.handleSubmit((values) =>
    submit(() => sendRequest(values), {
      onError: showApiError,
      findResult: () => findResult?.(values),
      ...options,
    }),
  );

  return { submitForm, isSubmitting, formErrorMessage };
}
