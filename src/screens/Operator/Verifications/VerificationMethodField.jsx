import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/buttons/ChipGroup';
import { FieldMessage } from '../../../components/forms/FieldMessage';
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
      <Text variant="row">{label}</Text>
      <ChipGroup
        isOnCard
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
