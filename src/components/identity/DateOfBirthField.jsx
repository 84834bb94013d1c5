import { useTranslation } from 'react-i18next';
import { DateField } from '../forms/DateField';
import { toCalendarDate } from '../../utils/calendarDate';

const INITIAL_DATE = '1990-01-01';
const MINIMUM_DATE = '1900-01-01';

export function DateOfBirthField({ control }) {
  const { t } = useTranslation();
  return (
    <DateField
      control={control}
      name="dob"
      rules={{ required: t('verification.dob.required') }}
      label={t('verification.dob.label')}
      initialDate={INITIAL_DATE}
      minimumDate={MINIMUM_DATE}
      maximumDate={toCalendarDate(new Date())}
    />
  );
}
