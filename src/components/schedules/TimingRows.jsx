import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useFormatters } from '../../hooks/useFormatters';
import { getFutureDate } from '../../utils/schedules';
import { OptionRow } from '../rows/OptionRow';
import { OptionSheet } from '../sheets/OptionSheet';

const MAXIMUM_LEAD_DAYS = 364;
const SHORTEST_MONTH_DAYS = 28;

function StartDateRow({ timing: { frequency, startDate }, onChange }) {
  const { t } = useTranslation();
  const { formatWeekdayAndDate } = useFormatters();
  const { DatePicker } = useDeviceServices();
  const [isPicking, setIsPicking] = useState(false);

  function selectDate(date) {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <>
      <OptionRow
        icon="calendar-outline"
        title={formatWeekdayAndDate(startDate)}
        subtitle={t(frequency === 'once' ? 'schedules.timing.time' : 'schedules.timing.firstTime')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking ? (
        <DatePicker
          title={t('schedules.timing.date')}
          value={startDate}
          minimumDate={getFutureDate(1)}
          maximumDate={getFutureDate(MAXIMUM_LEAD_DAYS)}
          onSelect={selectDate}
          onCancel={() => setIsPicking(false)}
        />
      ) : null}
    </>
  );
}

/**
 * The rows that edit `timing`, which is `{ frequency, startDate }`. `frequencies` can include `now`,
 * which has no date. `type` is that of the schedule.
 */
export function TimingRows({ type, frequencies, timing, onChange }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const [isChoosing, setIsChoosing] = useState(false);
  const dayOfMonth = parseISO(timing.startDate).getDate();

  const describeFrequency = (frequency) => ({
    value: frequency,
    label: t(`schedules.timing.${type}.${frequency}`),
    description: t(`schedules.timing.hints.${frequency}`, {
      weekday: formatWeekday(timing.startDate),
      dayOfMonth,
      context: dayOfMonth > SHORTEST_MONTH_DAYS ? 'late' : undefined,
    }),
  });
  const { label, description } = describeFrequency(timing.frequency);
  const isNow = timing.frequency === 'now';

  return (
    <>
      <OptionRow
        icon="repeat"
        title={label}
        subtitle={isNow ? t('schedules.timing.invitation') : description}
        onPress={() => setIsChoosing(true)}
      />
      {isNow ? null : (
        <StartDateRow
          timing={timing}
          onChange={(startDate) => onChange({ ...timing, startDate })}
        />
      )}
      <OptionSheet
        isVisible={isChoosing}
        title={t('schedules.timing.title')}
        options={frequencies.map(describeFrequency)}
        value={timing.frequency}
        onChange={(frequency) => onChange({ ...timing, frequency })}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
