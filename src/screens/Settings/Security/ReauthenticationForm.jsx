import { useTranslation } from 'react-i18next';
import { FieldsSkeleton } from '../../../components/feedback/FieldsSkeleton';
import { QueryState } from '../../../components/feedback/QueryState';
import { FormFooter } from '../../../components/forms/FormFooter';
import { PasswordField } from '../../../components/forms/PasswordField';
import { SecondFactorField } from '../../../components/forms/SecondFactorField';
import { Screen } from '../../../components/layout/Screen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useGetSecondFactorQuery } from '../../../services/securityApi';
import { FormIntro } from '../FormIntro';

export const EMPTY_REAUTHENTICATION = { currentPassword: '', code: '' };

/**
 * A screen that asks for the password, and for a code if two-step sign-in is on, below the fields
 * in `children`. `sendRequest` and `submitOptions` go to useFormSubmit.
 */
export function ReauthenticationForm({
  form,
  title,
  icon,
  tone,
  message,
  submitLabel,
  sendRequest,
  submitOptions,
  children,
}) {
  const { t } = useTranslation();
  const query = useGetSecondFactorQuery();
  const { submitForm } = useFormSubmit(
    form,
    ({ code, ...fields }) => sendRequest({ ...fields, code: code || undefined }),
    submitOptions,
  );
  const footer = <FormFooter control={form.control} label={submitLabel} onSubmit={submitForm} />;

  return (
    <Screen title={title} refreshQuery={query} footer={query.data ? footer : null}>
      <FormIntro icon={icon} tone={tone} message={message} />
      <QueryState query={query} skeleton={<FieldsSkeleton fieldCount={2} />}>
        {({ isEnabled }) => (
          <>
            {children}
            <PasswordField
              control={form.control}
              name="currentPassword"
              label={t('common.password.label')}
              returnKeyType={isEnabled ? 'next' : 'done'}
              onSubmitEditing={isEnabled ? () => form.setFocus('code') : submitForm}
            />
            {isEnabled ? <SecondFactorField form={form} onSubmit={submitForm} /> : null}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
