import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FormFooter } from '../../../components/forms/FormFooter';
import { TextField } from '../../../components/forms/TextField';
import { Screen } from '../../../components/layout/Screen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useChangePhoneMutation } from '../../../services/detailsApi';
import { showSuccessToast } from '../../../utils/toasts';
import { FormIntro } from '../FormIntro';

export function ChangePhoneScreen({ navigation, route }) {
  const { t } = useTranslation();
  const currentPhone = route.params.phone;
  const form = useForm({ defaultValues: { phone: currentPhone ?? '' } });
  const [changePhone] = useChangePhoneMutation();
  const savePhone = ({ phone }) => changePhone({ phone: phone.trim() || null });

  const { submitForm } = useFormSubmit(form, savePhone, {
    findResult: savePhone,
    onSuccess: () => showSuccessToast(t('details.phone.saved')),
    navigate: () => navigation.popTo('Details'),
  });

  return (
    <Screen
      title={t('details.phone.title')}
      footer={<FormFooter control={form.control} label={t('common.save')} onSubmit={submitForm} />}
    >
      <FormIntro icon="call-outline" message={t('details.phone.message')} />
      <TextField
        control={form.control}
        name="phone"
        label={t('details.phone.title')}
        hint={t(currentPhone ? 'details.phone.removalHint' : 'details.phone.hint')}
        rules={{ required: !currentPhone && t('details.phone.required') }}
        inputMode="tel"
        autoComplete="tel"
        maxLength={40}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
