import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { Notice } from '../../components/feedback/Notice';
import { useSignInMutation } from '../../services/authApi';
import { CredentialsForm, EMPTY_CREDENTIALS } from './CredentialsForm';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: EMPTY_CREDENTIALS });
  const [signIn, { error }] = useSignInMutation();
  const openReset = () => navigation.navigate('ForgotPassword', { email: form.getValues('email') });

  return (
    <CredentialsForm
      form={form}
      title={t('auth.signInForm.title')}
      message={t('auth.signInForm.message')}
      submitLabel={t('auth.signIn')}
      alternative={{
        question: t('auth.signInForm.alternative'),
        label: t('auth.createAccount'),
        onPress: () => navigation.replace('SignUp'),
      }}
      onSubmit={signIn}
    >
      <TextButton
        label={t('auth.signInForm.forgotPassword')}
        onPress={openReset}
        className="-mt-1 self-end"
      />
      {error?.code === 'rate_limited' ? (
        <Notice message={t('security.lockout.signIn')} onPress={openReset} />
      ) : null}
    </CredentialsForm>
  );
}
