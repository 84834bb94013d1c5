import { DEFAULT_LANGUAGE, LANGUAGE_NAMES } from '../constants/languages';
import { selectLanguage } from '../features/preferencesSlice';
import { createTranslator } from '../locales/createTranslator';

/** Returns an i18next instance that follows the language preference in `store`. */
export function connectTranslator(store, deviceLanguage) {
  const defaultLanguage = deviceLanguage in LANGUAGE_NAMES ? deviceLanguage : DEFAULT_LANGUAGE;
  const getLanguage = () => selectLanguage(store.getState()) ?? defaultLanguage;

  const i18n = createTranslator(getLanguage());
  store.subscribe(() => {
    if (i18n.language !== getLanguage()) i18n.changeLanguage(getLanguage());
  });
  return i18n;
}
