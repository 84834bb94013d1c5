import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormFooter } from '../../components/forms/FormFooter';
import { PasswordField } from '../../components/forms/PasswordField';
import { Screen } from '../../components/layout/Screen';
import { useFormErrors } from '../../hooks/useFormErrors';
import { useChangePasswordMutation } from '../../services/passwordsApi';
import { showSuccessToast } from '../../utils/toasts';
import { FormIntro } from './FormIntro';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const { showApiError } = useFormErrors(form);
  const [changePassword] = useChangePasswordMutation();

  const submitForm = form.handleSubmit(async (passwords) => {
    const { error } = await changePassword(passwords);
    if (error) {
      showApiError(error);
      return;
    }
    showSuccessToast(t('settings.password.changed'));
    navigation.popTo('Settings');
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
