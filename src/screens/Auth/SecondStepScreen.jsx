import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FormFooter } from '../../components/forms/FormFooter';
import { SecondFactorField } from '../../components/forms/SecondFactorField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useCompleteSignInMutation } from '../../services/authApi';
import { AuthScreen } from './AuthScreen';

export function SecondStepScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { challenge } = route.params;
  const form = useForm({ defaultValues: { code: '' } });
  const [completeSignIn, { error }] = useCompleteSignInMutation();
  const { submitForm } = useFormSubmit(form, ({ code }) => completeSignIn({ challenge, code }));

  if (error?.code === 'sign_in_expired') {
    return (
      <AuthScreen
        icon="time"
        title={t('security.secondStep.expiredTitle')}
        message={t('errors.sign_in_expired')}
        footer={<Button label={t('auth.signIn')} onPress={() => navigation.popTo('SignIn')} />}
      />
    );
  }

  return (
    <AuthScreen
      icon="shield-checkmark"
      title={t('security.secondStep.title')}
      message={t('security.secondStep.message')}
      footer={
        <FormFooter
          control={form.control}
          label={t('security.code.verify')}
          onSubmit={submitForm}
        />
      }
    >
      <SecondFactorField autoFocus form={form} onSubmit={submitForm} />
    </AuthScreen>
  );
}
