/**
 * Translates an error from the base query into text for the user.
 *
 * @param {import('i18next').TFunction} t
 * @param {{ code?: string, params?: object }} error
 */
export function getErrorMessage(t, error) {
  // i18next mutates `replace` for a nested translation, and Redux has frozen error.params.
  return t([`errors.${error.code}`, 'errors.unknown'], { replace: { ...error.params } });
}
