import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../../components/graphics/Icon';
import { LanguageSheet } from '../../components/sheets/LanguageSheet';
import { Text } from '../../components/text/Text';
import { LANGUAGE_NAMES } from '../../constants/languages';

export function LanguagePill() {
  const { t, i18n } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const languageName = LANGUAGE_NAMES[i18n.language];

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('auth.changeLanguage', { language: languageName })}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-surfaceMuted px-4 active:opacity-70"
      >
        <Icon name="globe-outline" size={18} />
        <Text variant="row" maxFontSizeMultiplier={1.4}>
          {languageName}
        </Text>
      </Pressable>
      <LanguageSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
