import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatters } from '../utils/dateFormatters';
import { createNumberFormatters } from '../utils/numberFormatters';

export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(
    () => ({ ...createNumberFormatters(language), ...createDateFormatters(language, t) }),
    [language, t],
  );
}
