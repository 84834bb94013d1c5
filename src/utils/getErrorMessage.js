import { secondsInMinute } from 'date-fns/constants';

/**
 * Translates an error from the base query into text for the user. The key `<code>_<field>` words
 * an error differently for one field.
 *
 * @param {import('i18next').TFunction} t
 * @param {{ code?: string, params?: object }} error
 */
export function getErrorMessage(t, error) {
  const minuteCount = Math.ceil(error.params?.retryAfterSeconds / secondsInMinute);
  if (error.code === 'rate_limited' && minuteCount > 1) {
    return t('errors.rate_limited_minutes', { minuteCount });
  }
  // i18next mutates `replace` for a nested translation, and Redux has frozen error.params.
  return t([`errors.${error.code}`, 'errors.unknown'], {
    replace: { ...error.params },
    context: error.params?.field,
  });
}
