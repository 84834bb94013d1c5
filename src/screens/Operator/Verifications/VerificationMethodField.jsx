import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { OptionList } from '../../../components/sheets/OptionList';
import { Text } from '../../../components/text/Text';

const METHODS = ['electronic', 'original', 'certified_copy'];

export function VerificationMethodField({ control }) {
  const { t } = useTranslation();
  const label = t('operator.kyc.method.question');
  const { field, fieldState } = useController({
    control,
    name: 'verificationMethod',
    rules: { required: t('operator.kyc.method.required') },
  });

  return (
    <>
      <Text color="textSecondary">{label}</Text>
      <OptionList
        label={label}
        options={METHODS.map((value) => ({
          value,
          label: t(`operator.kyc.method.options.${value}`),
        }))}
        value={field.value}
        onSelect={field.onChange}
      />
      <FieldMessage errorMessage={fieldState.error?.message} />
    </>
  );
}
