import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useFormatters } from '../../hooks/useFormatters';
import { PickerField } from './PickerField';

/**
 * A react-hook-form field for a `YYYY-MM-DD` date. While it is empty, the picker opens at
 * `initialDate`. Other props go to the DatePicker.
 */
export function DateField({ control, name, rules, label, initialDate, ...pickerProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useDeviceServices();
  const { field, fieldState } = useController({ control, name, rules });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectDate(date) {
    setIsPickerVisible(false);
    field.onChange(date);
  }

  return (
    <>
      <PickerField
        icon="calendar-outline"
        label={label}
        text={field.value && formatDate(field.value)}
        placeholder={t('common.choose')}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible ? (
        <DatePicker
          title={label}
          value={field.value || initialDate}
          onSelect={selectDate}
          onCancel={() => setIsPickerVisible(false)}
          {...pickerProps}
        />
      ) : null}
    </>
  );
}
