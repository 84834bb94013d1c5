import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useDeviceServices } from '../../hooks/useDeviceServices';

// Mirrors SydneyDate in the API contract.
const MINIMUM_DATE = '2000-01-01';

/** Shows `label`, and opens a date picker at `value`. Other props go to the DatePicker. */
export function DateButton({ label, value, onChange, ...pickerProps }) {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectDate(date) {
    setIsPickerVisible(false);
    onChange(date);
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="calendar-outline"
        label={label}
        onPress={() => setIsPickerVisible(true)}
        className="flex-1"
      />
      {isPickerVisible ? (
        <DatePicker
          title={t('operator.chooseDate')}
          value={value}
          minimumDate={MINIMUM_DATE}
          onSelect={selectDate}
          onCancel={() => setIsPickerVisible(false)}
          {...pickerProps}
        />
      ) : null}
    </>
  );
}
