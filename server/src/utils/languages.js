export const LANGUAGES = ['en', 'fr'];

/** Returns the language that `request` accepts, or the account's if it states no supported one. */
export function getRequestLanguage(request) {
  const accountLanguage = request.user.language;
  return request.acceptsLanguages(accountLanguage, ...LANGUAGES) || accountLanguage;
}
