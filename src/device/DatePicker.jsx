import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '../components/buttons/Button';
import { Sheet } from '../components/sheets/Sheet';
import { parseCalendarDate, toCalendarDate } from '../utils/calendarDate';

function getPickerProps({ minimumDate, maximumDate }) {
  return {
    mode: 'date',
    display: 'spinner',
    minimumDate: minimumDate && parseCalendarDate(minimumDate),
    maximumDate: maximumDate && parseCalendarDate(maximumDate),
  };
}

function AndroidDatePicker({ value, onSelect, onCancel, ...range }) {
  // The imperative API is used because the component resets its dialog on each render.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerProps(range),
      value: parseCalendarDate(value),
      onValueChange: (_event, date) => onSelect(toCalendarDate(date)),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker({ title, value, onSelect, onCancel, ...range }) {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(() => parseCalendarDate(value));

  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <View className="items-center">
        <DateTimePicker
          {...getPickerProps(range)}
          value={selectedDate}
          locale={i18n.language}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onSelect(toCalendarDate(selectedDate))} />
    </Sheet>
  );
}

/** Shows the system date picker while mounted. All dates are `YYYY-MM-DD` strings. */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
