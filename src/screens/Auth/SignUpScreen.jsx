import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFindSignUpMutation, useSignUpMutation } from '../../services/authApi';
import { LegalLinks } from '../../components/legal/LegalLinks';
import { CredentialsForm, EMPTY_CREDENTIALS } from './CredentialsForm';

export function SignUpScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const form = useForm({ defaultValues: EMPTY_CREDENTIALS });
  const [signUp] = useSignUpMutation();
  const [findSignUp] = useFindSignUpMutation();

  return (
    <CredentialsForm
      isNewPassword
      form={form}
      title={t('auth.signUpForm.title')}
      message={t('auth.signUpForm.message')}
      submitLabel={t('auth.createAccount')}
      alternative={{
        question: t('auth.signUpForm.alternative'),
        label: t('auth.signIn'),
        onPress: () => navigation.replace('SignIn'),
      }}
      onSubmit={(credentials) => signUp({ ...credentials, language: i18n.language })}
      findResult={findSignUp}
    >
      <LegalLinks message={t('support.documents.signUp')} />
    </CredentialsForm>
  );
}
