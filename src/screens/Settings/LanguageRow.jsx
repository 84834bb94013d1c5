import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../components/rows/OptionRow';
import { LanguageSheet } from '../../components/sheets/LanguageSheet';
import { LANGUAGE_NAMES } from '../../constants/languages';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <OptionRow
        icon="globe-outline"
        title={t('common.language')}
        subtitle={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setIsSheetVisible(true)}
      />
      <LanguageSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
