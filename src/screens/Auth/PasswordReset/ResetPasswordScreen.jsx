import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { CodeField } from '../../../components/forms/CodeField';
import { DateOfBirthField } from '../../../components/identity/DateOfBirthField';
import { FormFooter } from '../../../components/forms/FormFooter';
import { PasswordField } from '../../../components/forms/PasswordField';
import { ResendCode } from '../../../components/forms/ResendCode';
import { selectIsSignedIn } from '../../../features/sessionSlice';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSignInMutation } from '../../../services/authApi';
import {
  useConfirmPasswordResetMutation,
  useRequestPasswordResetMutation,
} from '../../../services/passwordsApi';
import { showSuccessToast } from '../../../utils/toasts';
import { AuthScreen } from '../AuthScreen';

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const store = useStore();
  const { email, hasCode } = route.params;
  const form = useForm({ defaultValues: { code: '', newPassword: '', dob: '' } });
  const [confirmReset] = useConfirmPasswordResetMutation();
  const [requestReset] = useRequestPasswordResetMutation();
  const [isDobRequired, setIsDobRequired] = useState(false);
  const [signIn] = useSignInMutation();

  // The code has been used, so this form cannot be submitted again.
  function leaveIfSignedOut({ challenge }) {
    if (selectIsSignedIn(store.getState())) return;
    navigation.popTo('SignIn');
    if (challenge) navigation.navigate('SecondStep', { challenge });
  }

  const signInWithNewPassword = ({ newPassword }) => signIn({ email, password: newPassword });

  async function resetPassword(values) {
    const outcome = await confirmReset({ ...values, email, dob: values.dob || undefined });
    if (outcome.error?.code === 'dob_required') setIsDobRequired(true);
    if (outcome.error) return outcome;

    // The reset has succeeded even if the sign-in fails.
    const { data = {} } = await signInWithNewPassword(values);
    return { data };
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
      <CodeField
        control={form.control}
        label={t('auth.resetPassword.code')}
        rules={{ required: t('auth.resetPassword.codeRequired') }}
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
      {isDobRequired ? <DateOfBirthField control={form.control} /> : null}
      <ResendCode sendCode={() => requestReset({ email })} isCodeSent={!hasCode} />
    </AuthScreen>
  );
}
