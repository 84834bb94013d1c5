import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/forms/EmailField';
import { FormFooter } from '../../components/forms/FormFooter';
import { PasswordField } from '../../components/forms/PasswordField';
import { Text } from '../../components/text/Text';
import { TextButton } from '../../components/buttons/TextButton';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { AuthScreen } from './AuthScreen';

export const EMPTY_CREDENTIALS = { email: '', password: '' };

/** The form of Sign in and Sign up. `alternative` links to the other of the two. */
export function CredentialsForm({
  form,
  title,
  message,
  submitLabel,
  isNewPassword,
  alternative,
  onSubmit,
  findResult,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submitForm } = useFormSubmit(form, onSubmit, {
    findResult,
    navigate: ({ challenge }) => challenge && navigation.navigate('SecondStep', { challenge }),
  });

  return (
    <AuthScreen
      title={title}
      message={message}
      footer={<FormFooter control={form.control} label={submitLabel} onSubmit={submitForm} />}
    >
      <EmailField
        control={form.control}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('common.password.label')}
        isNew={isNewPassword}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {children}
      <View className="mt-auto flex-row flex-wrap items-center justify-center gap-x-1.5">
        <Text color="textSecondary">{alternative.question}</Text>
        <TextButton label={alternative.label} onPress={alternative.onPress} />
      </View>
    </AuthScreen>
  );
}
