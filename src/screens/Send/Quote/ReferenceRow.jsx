import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { TextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/sheets/Sheet';
import { OptionRow } from '../../../components/rows/OptionRow';

// Mirrors PaymentReference in the API contract.
const MAXIMUM_LENGTH = 35;

export function ReferenceRow({ value, onChange }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: { reference: value } });

  const validateReference = (text) =>
    text.trim().length <= MAXIMUM_LENGTH ||
    t('send.paymentReference.tooLong', { maximum: MAXIMUM_LENGTH });

  const saveReference = handleSubmit(({ reference }) => {
    onChange(reference.trim());
    setIsEditing(false);
  });

  return (
    <>
      <OptionRow
        icon="chatbox-outline"
        title={value || t('send.paymentReference.add')}
        subtitle={t(value ? 'send.paymentReference.label' : 'send.paymentReference.example')}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isVisible={isEditing}
        title={t('send.paymentReference.add')}
        onClose={() => setIsEditing(false)}
      >
        <TextField
          autoFocus
          control={control}
          name="reference"
          label={t('send.paymentReference.label')}
          hint={t('send.paymentReference.hint')}
          rules={{ validate: validateReference }}
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={saveReference}
        />
        <Button label={t('common.done')} onPress={saveReference} />
      </Sheet>
    </>
  );
}
