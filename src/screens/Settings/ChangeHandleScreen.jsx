import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormFooter } from '../../components/forms/FormFooter';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { TextField } from '../../components/forms/TextField';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUpdateMeMutation } from '../../services/usersApi';
import { showSuccessToast } from '../../utils/toasts';
import { FormIntro } from './FormIntro';

export function ChangeHandleScreen({ navigation }) {
  const { t } = useTranslation();
  const { handle } = useCurrentUser();
  const form = useForm({ defaultValues: { handle } });
  const [updateMe] = useUpdateMeMutation();

  const { submitForm } = useFormSubmit(form, updateMe, {
    findResult: updateMe,
    onSuccess: (user) => showSuccessToast(t('settings.handle.changed', { handle: user.handle })),
    navigate: () => navigation.popTo('Settings'),
  });

  return (
    <Screen
      title={t('settings.handle.title')}
      footer={<FormFooter control={form.control} label={t('common.save')} onSubmit={submitForm} />}
    >
      <FormIntro icon="at-outline" message={t('settings.handle.message')} />
      <TextField
        control={form.control}
        name="handle"
        label={t('settings.handle.label')}
        prefix="@"
        hint={t('errors.invalid_handle')}
        rules={{ required: t('settings.handle.required') }}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Notice message={t('settings.handle.notice')} />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
