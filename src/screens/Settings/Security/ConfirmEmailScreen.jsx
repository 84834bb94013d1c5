import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '../../../components/buttons/TextButton';
import { FieldsSkeleton } from '../../../components/feedback/FieldsSkeleton';
import { QueryState } from '../../../components/feedback/QueryState';
import { CodeField } from '../../../components/forms/CodeField';
import { FormFooter } from '../../../components/forms/FormFooter';
import { ResendCode } from '../../../components/forms/ResendCode';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/text/Text';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  useConfirmEmailMutation,
  useGetPendingEmailQuery,
  useSendConfirmationCodeMutation,
} from '../../../services/securityApi';
import { useGetMeQuery } from '../../../services/usersApi';
import { createResultFinder } from '../../../utils/lostResponses';
import { showSuccessToast } from '../../../utils/toasts';

function Address({ message, email }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="items-center gap-1 pt-2">
      <IconCircle tone="positive" icon="mail-unread" size={64} />
      <Text color="textSecondary" className="mt-2 text-center">
        {message}
      </Text>
      <Text variant="section" className="max-w-full text-center">
        {email}
      </Text>
      <TextButton
        label={t('security.confirmEmail.correct')}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
    </View>
  );
}

function CodeForm({ email }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { code: '' } });
  const userQuery = useGetMeQuery();
  const [confirmEmail] = useConfirmEmailMutation();
  const [sendCode] = useSendConfirmationCodeMutation();

  const { submitForm } = useFormSubmit(form, confirmEmail, {
    findResult: createResultFinder(
      userQuery,
      (user) => user.email === email && user.isEmailConfirmed,
    ),
    onSuccess: () => showSuccessToast(t('security.confirmEmail.success')),
    navigate: () => navigation.goBack(),
  });

  return (
    <Screen
      title={t('security.confirmEmail.title')}
      footer={
        <FormFooter
          control={form.control}
          label={t('security.confirmEmail.submit')}
          onSubmit={submitForm}
        />
      }
    >
      <Address message={t('security.confirmEmail.sentMessage')} email={email} />
      <CodeField
        control={form.control}
        label={t('auth.resetPassword.code')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ResendCode sendCode={() => sendCode()} />
    </Screen>
  );
}

/** Offers to send a code first if the account has none, or its code has expired. */
export function ConfirmEmailScreen() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const form = useForm();
  const query = useGetPendingEmailQuery();
  const [sendCode] = useSendConfirmationCodeMutation();
  const { submitForm } = useFormSubmit(form, sendCode);

  const pendingEmail = query.data?.pendingEmail;
  if (pendingEmail) return <CodeForm key={pendingEmail} email={pendingEmail} />;

  const footer = (
    <FormFooter
      control={form.control}
      label={t('security.confirmEmail.send')}
      onSubmit={submitForm}
    />
  );
  return (
    <Screen title={t('security.confirmEmail.title')} footer={query.data ? footer : null}>
      <QueryState query={query} skeleton={<FieldsSkeleton fieldCount={2} />}>
        {() => <Address message={t('security.confirmEmail.unsentMessage')} email={email} />}
      </QueryState>
    </Screen>
  );
}
