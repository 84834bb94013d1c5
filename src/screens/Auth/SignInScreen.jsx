import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { useSignInMutation } from '../../services/authApi';
import { CredentialsForm, EMPTY_CREDENTIALS } from './CredentialsForm';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: EMPTY_CREDENTIALS });
  const [signIn] = useSignInMutation();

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
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        className="-mt-1 self-end"
      />
    </CredentialsForm>
  );
}
