import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormFooter } from '../../components/forms/FormFooter';
import { PasswordField } from '../../components/forms/PasswordField';
import { Screen } from '../../components/layout/Screen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useChangePasswordMutation } from '../../services/passwordsApi';
import { showSuccessToast } from '../../utils/toasts';
import { FormIntro } from './FormIntro';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const [changePassword] = useChangePasswordMutation();

  // The server finds the new password unchanged only if it is already the current one.
  async function findChange({ currentPassword, newPassword }) {
    if (currentPassword === newPassword) return null;
    const { error } = await changePassword({ currentPassword: newPassword, newPassword });
    return error?.code === 'unchanged_password' ? { data: null } : null;
  }

  const { submitForm } = useFormSubmit(form, changePassword, {
    findResult: findChange,
    onSuccess: () => showSuccessToast(t('settings.password.changed')),
    navigate: () => navigation.popTo('Settings'),
  });

  return (
    <Screen
      title={t('settings.password.title')}
      footer={<FormFooter control={form.control} label={t('common.save')} onSubmit={submitForm} />}
    >
      <FormIntro icon="key-outline" message={t('settings.password.message')} />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        hint={t('settings.password.forgotHint')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('settings.password.new')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
