import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../../components/forms/EmailField';
import { FormFooter } from '../../../components/forms/FormFooter';
import { useFormErrors } from '../../../hooks/useFormErrors';
import { useRequestPasswordResetMutation } from '../../../services/passwordsApi';
import { AuthScreen } from '../AuthScreen';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const { showApiError } = useFormErrors(form);
  const [requestReset] = useRequestPasswordResetMutation();

  const submitForm = form.handleSubmit(async (values) => {
    const email = values.email.trim();
    const { error } = await requestReset({ email });
    if (error) showApiError(error);
    else navigation.navigate('ResetPassword', { email });
  });

  return (
    <AuthScreen
      icon="key"
      title={t('auth.forgotPassword.title')}
      message={t('auth.forgotPassword.message')}
      footer={
        <FormFooter
          control={form.control}
          label={t('auth.forgotPassword.submit')}
          onSubmit={submitForm}
        />
      }
    >
      <EmailField control={form.control} returnKeyType="send" onSubmitEditing={submitForm} />
    </AuthScreen>
  );
}
