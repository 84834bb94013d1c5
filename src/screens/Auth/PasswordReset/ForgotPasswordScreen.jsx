import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/buttons/TextButton';
import { Notice } from '../../../components/feedback/Notice';
import { EmailField } from '../../../components/forms/EmailField';
import { FormFooter } from '../../../components/forms/FormFooter';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useRequestPasswordResetMutation } from '../../../services/passwordsApi';
import { AuthScreen } from '../AuthScreen';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const [requestReset, { error }] = useRequestPasswordResetMutation();

  const getEmail = () => form.getValues('email').trim();
  const { submitForm } = useFormSubmit(form, () => requestReset({ email: getEmail() }), {
    navigate: () => navigation.navigate('ResetPassword', { email: getEmail() }),
  });
  const enterExistingCode = form.handleSubmit(() =>
    navigation.navigate('ResetPassword', { email: getEmail(), hasCode: true }),
  );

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
      <TextButton
        label={t('auth.forgotPassword.hasCode')}
        onPress={enterExistingCode}
        className="self-end"
      />
      {error?.code === 'rate_limited' ? (
        <Notice message={t('security.lockout.reset')} onPress={enterExistingCode} />
      ) : null}
    </AuthScreen>
  );
}
