import { secondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { enAU } from 'date-fns/locale/en-AU';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

const LOCALES = { en: enAU, fr };

const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Creates formatters that take ISO 8601 strings and display them in the phone's time zone. */
export function createDateFormatters(language, t, todayMs = Date.now()) {
  const locale = LOCALES[language];

  function formatPattern(isoString, pattern) {
    const text = format(parseISO(isoString), pattern, { locale });
    // French writes an ordinal for the first day of a month only.
    return language === 'fr' ? text.replace(/\b1 /, '1er ') : text;
  }

  const formatTime = (isoString) => formatPattern(isoString, 'HH:mm');

  /** Returns "Today", "Yesterday", "8 Jan" or "8 Jan 2025". */
  function formatRelativeDate(isoString) {
    const date = parseISO(isoString);
    if (isSameDay(date, todayMs)) return t('common.today');
    if (isSameDay(date, subDays(todayMs, 1))) return t('common.yesterday');
    return formatPattern(isoString, isSameYear(date, todayMs) ? 'd MMM' : 'd MMM yyyy');
  }

  /** Returns "< 1 minute", "42 minutes" or "3 days". */
  function formatDuration(seconds) {
    if (seconds < secondsInMinute) return `<\u00A0${formatDuration(secondsInMinute)}`;
    return formatDistanceStrict(0, seconds * 1000, { locale });
  }

  return {
    formatTime,
    formatRelativeDate,
    formatRelativeDateTime: (isoString) =>
      `${formatRelativeDate(isoString)}, ${formatTime(isoString)}`,
    /** Returns the time for today, and the relative date for any other day. */
    formatShortTimestamp: (isoString) =>
      isSameDay(parseISO(isoString), todayMs)
        ? formatTime(isoString)
        : formatRelativeDate(isoString),
    formatDate: (isoString) => formatPattern(isoString, 'd MMMM yyyy'),
    formatMediumDate: (isoString) => formatPattern(isoString, 'd MMM yyyy'),
    formatShortDate: (isoString) => formatPattern(isoString, 'd MMM'),
    formatShortMonth: (isoString) => formatPattern(isoString, 'MMM yyyy'),
    formatDayAndMonth: (isoString) => formatPattern(isoString, 'd MMMM'),
    formatWeekday: (isoString) => formatPattern(isoString, 'EEEE'),
    formatWeekdayAndDate: (isoString) => capitalizeText(formatPattern(isoString, 'EEEE d MMMM')),
    formatDateTime: (isoString) => formatPattern(isoString, 'd MMM yyyy, HH:mm'),
    formatZonedDateTime: (isoString) => formatPattern(isoString, 'd MMM yyyy, HH:mm (O)'),
    formatMonth: (isoString) => capitalizeText(formatPattern(isoString, 'LLLL yyyy')),
    formatMonthName: (isoString) => capitalizeText(formatPattern(isoString, 'LLLL')),
    formatDuration,
  };
}
