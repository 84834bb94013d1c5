import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { Notice } from '../../components/Notice';
import { useFormErrors } from '../../hooks/useFormErrors';
import { useRequestPasswordResetMutation } from '../../services/passwordsApi';
import { AuthScreen } from '../Auth/AuthScreen';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const { showApiError, formErrorMessage } = useFormErrors(form);
  const [requestReset, { isLoading }] = useRequestPasswordResetMutation();

  const submitForm = form.handleSubmit(async (values) => {
    const email = values.email.trim();
    const { error } = await requestReset({ email });
    if (error) showApiError(error);
    else navigation.navigate('ResetPassword', { email });
  });

  return (
    <AuthScreen
      title={t('account.forgotPassword.title')}
      message={t('account.forgotPassword.message')}
      footer={
        <>
          <Notice tone="negative" message={formErrorMessage} />
          <Button
            label={t('account.forgotPassword.submit')}
            isLoading={isLoading}
            onPress={submitForm}
          />
        </>
      }
    >
      <EmailField control={form.control} returnKeyType="send" onSubmitEditing={submitForm} />
    </AuthScreen>
  );
}
