import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FormFooter } from '../../../components/forms/FormFooter';
import { DocumentFields } from '../../../components/identity/DocumentFields';
import { LegalNameField } from '../../../components/identity/LegalNameField';
import { Screen } from '../../../components/layout/Screen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useGetDetailsQuery, useRequestNameChangeMutation } from '../../../services/detailsApi';
import { createResultFinder } from '../../../utils/lostResponses';
import { showSuccessToast } from '../../../utils/toasts';
import { FormIntro } from '../FormIntro';

export function ChangeNameScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { legalName: '', docType: 'passport', docNumber: '' } });
  const detailsQuery = useGetDetailsQuery();
  const [requestNameChange] = useRequestNameChangeMutation();

  const { submitForm } = useFormSubmit(form, requestNameChange, {
    findResult: createResultFinder(
      detailsQuery,
      ({ nameChange }) => nameChange?.status === 'pending',
    ),
    onSuccess: () => showSuccessToast(t('details.name.saved')),
    navigate: () => navigation.popTo('Details'),
  });

  return (
    <Screen
      title={t('details.name.title')}
      footer={
        <FormFooter control={form.control} label={t('details.name.submit')} onSubmit={submitForm} />
      }
    >
      <FormIntro icon="id-card-outline" message={t('details.name.message')} />
      <LegalNameField control={form.control} />
      <DocumentFields control={form.control} onSubmit={submitForm} />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
