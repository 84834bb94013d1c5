import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatters } from '../utils/dateFormatters';
import { createNumberFormatters } from '../utils/numberFormatters';
import { useIsLargeText } from './useIsLargeText';

/** The start of the current day, in milliseconds since the epoch. */
export const TodayContext = createContext();

export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const todayMs = use(TodayContext);
  const isLargeText = useIsLargeText();
  return useMemo(
    () => ({
      ...createNumberFormatters(language, { isLargeText }),
      ...createDateFormatters(language, t, todayMs),
    }),
    [isLargeText, language, t, todayMs],
  );
}
