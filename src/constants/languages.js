export const DEFAULT_LANGUAGE = 'en';

/** Each language is named in itself, so these names are not translated. */
export const LANGUAGE_NAMES = { en: 'English', fr: 'Français' };
