import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/buttons/Chip';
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
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {METHODS.map((method) => (
          <Chip
            key={method}
            label={t(`operator.kyc.method.options.${method}`)}
            isSelected={method === field.value}
            onPress={() => field.onChange(method)}
            className="grow border border-border"
          />
        ))}
      </View>
      <FieldMessage errorMessage={fieldState.error?.message} />
    </>
  );
}
