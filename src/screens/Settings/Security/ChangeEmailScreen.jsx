import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { EmailField } from '../../../components/forms/EmailField';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import {
  normalizeEmail,
  useChangeEmailMutation,
  useGetPendingEmailQuery,
} from '../../../services/securityApi';
import { createResultFinder } from '../../../utils/lostResponses';
import { EMPTY_REAUTHENTICATION, ReauthenticationForm } from './ReauthenticationForm';

export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { email, isEmailConfirmed } = useCurrentUser();
  const form = useForm({ defaultValues: { email: '', ...EMPTY_REAUTHENTICATION } });
  const pendingQuery = useGetPendingEmailQuery();
  const [changeEmail] = useChangeEmailMutation();

  const isTypedEmail = ({ pendingEmail }) =>
    pendingEmail === normalizeEmail(form.getValues('email'));

  return (
    <ReauthenticationForm
      form={form}
      title={t('security.changeEmail.title')}
      icon="mail-outline"
      message={t(`security.changeEmail.${isEmailConfirmed ? 'confirmed' : 'unconfirmed'}`, {
        email,
      })}
      submitLabel={t('security.confirmEmail.send')}
      sendRequest={changeEmail}
      submitOptions={{
        findResult: createResultFinder(pendingQuery, isTypedEmail),
        // This replaces the current screen, unless the user came from ConfirmEmail.
        navigate: () => navigation.popTo('ConfirmEmail'),
      }}
    >
      <EmailField
        control={form.control}
        label={t('security.changeEmail.label')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('currentPassword')}
      />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </ReauthenticationForm>
  );
}
