import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { TextField } from '../../components/TextField';
import { useFormErrors } from '../../hooks/useFormErrors';
import { useSignInMutation } from '../../services/authApi';
import { useConfirmPasswordResetMutation } from '../../services/passwordsApi';
import { showSuccessToast } from '../../utils/toasts';
import { AuthScreen } from '../Auth/AuthScreen';
import { ResendCode } from './ResendCode';

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useForm({ defaultValues: { code: '', newPassword: '' } });
  const { showApiError, formErrorMessage } = useFormErrors(form);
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
      title={t('account.resetPassword.title')}
      message={t('account.resetPassword.message', { email })}
      footer={
        <>
          <Notice tone="negative" message={formErrorMessage} />
          <Button
            label={t('account.resetPassword.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <TextField
        control={form.control}
        name="code"
        label={t('account.resetPassword.code')}
        rules={{ required: t('account.resetPassword.codeRequired') }}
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
