import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';

// Mirrors NewPassword in the API contract; test/unit/contract.test.js compares the two.
export const PASSWORD_LENGTH = { minimum: 10, maximum: 128 };

/** With `isNew`, the field states and checks the length of a password that the user is choosing. */
export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  function validateLength(password) {
    const { length } = Array.from(password);
    if (length > PASSWORD_LENGTH.maximum) return t('common.password.tooLong', PASSWORD_LENGTH);
    if (isNew && length < PASSWORD_LENGTH.minimum)
      return t('common.password.tooShort', PASSWORD_LENGTH);
    return true;
  }

  return (
    <TextField
      rules={{ required: t('common.password.required'), validate: validateLength }}
      hint={isNew ? t('common.password.hint', PASSWORD_LENGTH) : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.password.hide' : 'common.password.show')}
          onPress={() => setIsVisible(!isVisible)}
          className="mr-1"
        />
      }
      {...props}
    />
  );
}
