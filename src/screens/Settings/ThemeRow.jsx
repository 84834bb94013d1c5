import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { IconCircle } from '../../components/graphics/IconCircle';
import { OptionRow } from '../../components/rows/OptionRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { preferencesChanged, selectColorScheme } from '../../features/preferencesSlice';

const THEME_ICONS = { system: 'contrast-outline', light: 'sunny-outline', dark: 'moon-outline' };

export function ThemeRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const theme = useSelector(selectColorScheme) ?? 'system';
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const options = Object.entries(THEME_ICONS).map(([value, icon]) => ({
    value,
    label: t(`settings.theme.${value}`),
    description: value === 'system' ? t('settings.theme.systemHint') : undefined,
    leading: <IconCircle icon={icon} />,
  }));

  function selectTheme(value) {
    dispatch(preferencesChanged({ colorScheme: value === 'system' ? null : value }));
  }

  return (
    <>
      <OptionRow
        icon={THEME_ICONS[theme]}
        title={t('settings.theme.title')}
        subtitle={t(`settings.theme.${theme}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('settings.theme.title')}
        options={options}
        value={theme}
        onChange={selectTheme}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
