import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { getAssetName } from '../constants/currencies';
import { parseCalendarDate } from '../utils/calendarDate';
import { TodayContext, useFormatters } from './useFormatters';

const NEAR_DAY_NAMES = ['today', 'tomorrow'];
const DAYS_IN_WEEK = 7;

/** Extends useFormatters with the text that describes a schedule. */
export function useScheduleFormatters() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const todayMs = use(TodayContext);

  function formatScheduleName({ recipient, asset }) {
    return recipient?.name ?? t('schedules.buyName', { asset: getAssetName(asset) });
  }

  /** Returns "Next tomorrow", "Next on Thursday" or "Next on 14 February". */
  function formatNextDate(date) {
    const dayCount = differenceInCalendarDays(parseCalendarDate(date), todayMs);
    if (NEAR_DAY_NAMES[dayCount]) return t(`schedules.next.${NEAR_DAY_NAMES[dayCount]}`);
    if (dayCount > 0 && dayCount < DAYS_IN_WEEK) {
      return t('schedules.next.weekday', { weekday: formatters.formatWeekday(date) });
    }
    return t('schedules.next.date', { date: formatters.formatDayAndMonth(date) });
  }

  function formatScheduleState({ status, nextDate, frequency }) {
    const state = nextDate ? formatNextDate(nextDate) : t(`schedules.statuses.${status}`);
    return `${state} · ${t(`schedules.frequencies.${frequency}`)}`;
  }

  return { ...formatters, formatScheduleName, formatScheduleState };
}
