import { clsx } from 'clsx';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { Text } from '../text/Text';

/** A react-hook-form text field. Other props go to the TextInput. */
export function TextField({
  control,
  name,
  rules,
  defaultValue,
  label,
  hint,
  prefix,
  trailing,
  className,
  ...inputProps
}) {
  const { field, fieldState } = useController({ control, name, rules, defaultValue });
  const { ref, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, returnKeyType } = inputProps;

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
      isFocused={isFocused}
      className={className}
    >
      {prefix ? (
        <Text variant="section" weight="medium" color="textSecondary" className="-mr-2.5 pl-4">
          {prefix}
        </Text>
      ) : null}
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        // Keeps the keyboard open while focus moves to the next field.
        submitBehavior={returnKeyType === 'next' ? 'submit' : undefined}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={clsx(
          'flex-1 px-4 py-3.5 font-medium text-[16px]',
          multiline ? 'min-h-28' : 'min-h-[52px]',
        )}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}
