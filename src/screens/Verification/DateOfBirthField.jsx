import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/PickerField';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useFormatters } from '../../hooks/useFormatters';
import { toCalendarDate } from '../../utils/calendarDate';

const INITIAL_DATE = '1990-01-01';
const MINIMUM_DATE = '1900-01-01';

export function DateOfBirthField({ control }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useDeviceServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'dob',
    rules: { required: t('verification.dob.required') },
  });

  function selectDate(date) {
    setIsPickerVisible(false);
    field.onChange(date);
  }

  return (
    <>
      <PickerField
        icon="calendar-outline"
        label={t('verification.dob.label')}
        text={field.value && formatDate(field.value)}
        placeholder={t('common.choose')}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible ? (
        <DatePicker
          title={t('verification.dob.label')}
          value={field.value || INITIAL_DATE}
          minimumDate={MINIMUM_DATE}
          maximumDate={toCalendarDate(new Date())}
          onSelect={selectDate}
          onCancel={() => setIsPickerVisible(false)}
        />
      ) : null}
    </>
  );
}
