import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../layout/SectionHeader';
import { SegmentedControl } from '../buttons/SegmentedControl';
import { TextField } from '../forms/TextField';

const DOC_TYPES = ['passport', 'licence'];

/** `children` go between the document's type and its number. */
export function DocumentFields({ control, onSubmit, children }) {
  const { t } = useTranslation();
  const { value: docType, onChange } = useController({ control, name: 'docType' }).field;

  return (
    <>
      <SectionHeader title={t('verification.document.label')} />
      <View className="mt-1">
        <SegmentedControl
          label={t('verification.document.label')}
          options={DOC_TYPES.map((value) => ({
            value,
            label: t(`verification.document.${value}.name`),
          }))}
          value={docType}
          onChange={onChange}
        />
      </View>
      {children}
      <TextField
        control={control}
        name="docNumber"
        rules={{ required: t('verification.document.required') }}
        label={t(`verification.document.${docType}.number`)}
        hint={t(`verification.document.${docType}.hint`)}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={40}
        returnKeyType="send"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
