import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormFooter } from '../../../components/forms/FormFooter';
import { PasswordField } from '../../../components/forms/PasswordField';
import { TextField } from '../../../components/forms/TextField';
import { useFormErrors } from '../../../hooks/useFormErrors';
import { useSignInMutation } from '../../../services/authApi';
import { useConfirmPasswordResetMutation } from '../../../services/passwordsApi';
import { showSuccessToast } from '../../../utils/toasts';
import { AuthScreen } from '../AuthScreen';
import { ResendCode } from './ResendCode';

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useForm({ defaultValues: { code: '', newPassword: '' } });
  const { showApiError } = useFormErrors(form);
  const [confirmReset] = useConfirmPasswordResetMutation();
  const [signIn] = useSignInMutation();

  async function signInAfterReset(password) {
    const { error } = await signIn({ email, password });
    showSuccessToast(t('settings.password.changed'));
    // The code has been used, so this form cannot be submitted again.
    if (error) navigation.popTo('SignIn');
  }

  const submitForm = form.handleSubmit(async ({ code, newPassword }) => {
    const { error } = await confirmReset({ email, code, newPassword });
    if (error) showApiError(error);
    else await signInAfterReset(newPassword);
  });

  return (
    <AuthScreen
      icon="mail-unread"
      title={t('auth.resetPassword.title')}
      message={t('auth.resetPassword.message', { email })}
      footer={
        <FormFooter
          control={form.control}
          label={t('auth.resetPassword.submit')}
          onSubmit={submitForm}
        />
      }
    >
      <TextField
        control={form.control}
        name="code"
        label={t('auth.resetPassword.code')}
        rules={{ required: t('auth.resetPassword.codeRequired') }}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('settings.password.new')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ResendCode email={email} />
    </AuthScreen>
  );
}
