import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { languageChosen } from '../../features/preferencesSlice';
import { OptionSheet } from './OptionSheet';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export function LanguageSheet({ isVisible, onClose }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();

  return (
    <OptionSheet
      isVisible={isVisible}
      title={t('common.language')}
      options={OPTIONS}
      value={i18n.language}
      onChange={(language) => dispatch(languageChosen(language))}
      onClose={onClose}
    />
  );
}
