import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FormFooter } from '../../../components/forms/FormFooter';
import { AddressFields, EMPTY_ADDRESS } from '../../../components/identity/AddressFields';
import { Screen } from '../../../components/layout/Screen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useChangeAddressMutation } from '../../../services/detailsApi';
import { showSuccessToast } from '../../../utils/toasts';
import { FormIntro } from '../FormIntro';

export function ChangeAddressScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { address: EMPTY_ADDRESS } });
  const [changeAddress] = useChangeAddressMutation();

  const { submitForm } = useFormSubmit(form, changeAddress, {
    findResult: changeAddress,
    onSuccess: () => showSuccessToast(t('details.address.saved')),
    navigate: () => navigation.popTo('Details'),
  });

  return (
    <Screen
      title={t('details.address.title')}
      footer={<FormFooter control={form.control} label={t('common.save')} onSubmit={submitForm} />}
    >
      <FormIntro icon="home-outline" message={t('details.address.message')} />
      <AddressFields control={form.control} setFocus={form.setFocus} />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
