import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { FormFooter } from '../../../components/forms/FormFooter';
import { PasswordField } from '../../../components/forms/PasswordField';
import { TextField } from '../../../components/forms/TextField';
import { selectIsSignedIn } from '../../../features/sessionSlice';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSignInMutation } from '../../../services/authApi';
import { useConfirmPasswordResetMutation } from '../../../services/passwordsApi';
import { showSuccessToast } from '../../../utils/toasts';
import { AuthScreen } from '../AuthScreen';
import { ResendCode } from './ResendCode';

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const store = useStore();
  const { email, hasCode } = route.params;
  const form = useForm({ defaultValues: { code: '', newPassword: '' } });
  const [confirmReset] = useConfirmPasswordResetMutation();
  const [signIn] = useSignInMutation();

  // The code has been used, so this form cannot be submitted again.
  function leaveIfSignedOut() {
    if (!selectIsSignedIn(store.getState())) navigation.popTo('SignIn');
  }

  const signInWithNewPassword = ({ newPassword }) => signIn({ email, password: newPassword });

  async function resetPassword(values) {
    const outcome = await confirmReset({ email, ...values });
    if (!outcome.error) await signInWithNewPassword(values);
    return outcome;
  }

  const { submitForm } = useFormSubmit(form, resetPassword, {
    findResult: signInWithNewPassword,
    onSuccess: () => showSuccessToast(t('settings.password.changed')),
    navigate: leaveIfSignedOut,
  });

  return (
    <AuthScreen
      icon="mail-unread"
      title={t('auth.resetPassword.title')}
      message={t(`auth.resetPassword.${hasCode ? 'hasCodeMessage' : 'message'}`, { email })}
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
      <ResendCode email={email} isCodeOnItsWay={!hasCode} />
    </AuthScreen>
  );
}
