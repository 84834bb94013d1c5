import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../sheets/OptionSheet';
import { PickerField } from './PickerField';

/** A react-hook-form field that offers `options` in an OptionSheet. */
export function SelectField({ control, name, rules, label, options, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);

  return (
    <>
      <PickerField
        label={label}
        text={selectedOption?.label}
        leading={selectedOption?.leading}
        placeholder={t('common.choose')}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
        {...props}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
