import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';

const INPUT_MODES = { mobile: 'tel', digits: 'numeric', alphanumeric: 'text', rib: 'text' };

/** Takes a bank account number in the corridor's format, or else a mobile number. */
export function AccountNumberField({ control, corridor, method, onSubmit }) {
  const { t } = useTranslation();
  const numberType = method === 'bank' ? corridor.bankAccountFormat.type : 'mobile';
  const hint =
    corridor &&
    t(`recipients.number.${numberType}.hint`, {
      replace: { ...corridor.bankAccountFormat, exampleMobile: corridor.exampleMobile },
    });

  return (
    <TextField
      control={control}
      name="accountNumber"
      rules={{ required: t('recipients.number.required') }}
      label={t(`recipients.number.${numberType}.label`)}
      hint={hint}
      inputMode={INPUT_MODES[numberType]}
      autoComplete="off"
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={64}
      returnKeyType="next"
      onSubmitEditing={onSubmit}
    />
  );
}
