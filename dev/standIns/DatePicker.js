import { useEffect, useEffectEvent } from 'react';
import { showSystemDialog } from './showSystemDialog';

export function DatePicker({
  title,
  value,
  minimumDate = '',
  maximumDate = '',
  onSelect,
  onCancel,
}) {
  const showDialog = useEffectEvent(async () => {
    const result = await showSystemDialog({
      title: 'Date picker',
      message: title,
      confirmLabel: 'OK',
      input: { type: 'date', value, min: minimumDate, max: maximumDate },
    });
    if (result.isConfirmed) onSelect(result.value);
    else onCancel();
  });

  useEffect(() => {
    showDialog();
  }, []);

  return null;
}
