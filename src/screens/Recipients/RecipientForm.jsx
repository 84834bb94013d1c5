import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormFooter } from '../../components/forms/FormFooter';
import { Screen } from '../../components/layout/Screen';
import { TextField } from '../../components/forms/TextField';
import { AccountNumberField } from './AccountNumberField';
import { ContactPicker } from './ContactPicker';
import { CountryField } from './CountryField';
import { DeleteRecipientButton } from './DeleteRecipientButton';
import { MethodSelector } from './MethodSelector';
import { NameCheckSheet } from './NameCheckSheet';
import { OpenTransferNotice } from './OpenTransferNotice';
import { ProviderField } from './ProviderField';
import { ReportFields } from './ReportFields';
import { useRecipientForm } from './useRecipientForm';
import { useRecipientSubmission } from './useRecipientSubmission';

export function RecipientForm({ title, corridors, recipient, initialCountryCode }) {
  const { t } = useTranslation();
  const { form, corridor, method, setField, selectCountry, selectMethod, applyPhoneNumber } =
    useRecipientForm({ corridors, recipient, initialCountryCode });
  const { submitForm, nameCheck, confirmName, dismissNameCheck } = useRecipientSubmission({
    form,
    recipientId: recipient?.id,
  });
  const { control, formState, setFocus } = form;
  const isInternational = corridor !== undefined && corridor.countryCode !== 'AU';

  return (
    <Screen
      title={title}
      headerAction={recipient ? <DeleteRecipientButton recipient={recipient} /> : null}
      footer={
        <FormFooter control={control} label={t('recipients.form.save')} onSubmit={submitForm} />
      }
    >
      {recipient ? (
        <OpenTransferNotice recipientId={recipient.id} />
      ) : (
        <ContactPicker
          onNamePicked={(name) => setField('name', name)}
          onNumberPicked={method === 'bank' ? undefined : applyPhoneNumber}
        />
      )}
      <CountryField control={control} corridors={corridors} onChange={selectCountry} />
      {corridor?.methods.length > 1 ? (
        <MethodSelector methods={corridor.methods} value={method} onChange={selectMethod} />
      ) : null}
      {corridor && method !== 'cash' ? (
        <ProviderField
          control={control}
          corridor={corridor}
          method={method}
          onSubmit={() => setFocus('accountNumber')}
        />
      ) : null}
      <AccountNumberField
        control={control}
        corridor={corridor}
        method={method}
        onSubmit={() => setFocus('name')}
      />
      <TextField
        control={control}
        name="name"
        rules={{ required: t('recipients.name.required') }}
        label={t('recipients.name.label')}
        hint={t(method === 'cash' ? 'recipients.name.cashHint' : 'recipients.name.accountHint')}
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={120}
        returnKeyType={isInternational ? 'next' : 'done'}
        onSubmitEditing={() => (isInternational ? setFocus('town') : submitForm())}
      />
      {isInternational ? <ReportFields control={control} /> : null}
      {nameCheck ? (
        <NameCheckSheet nameCheck={nameCheck} onConfirm={confirmName} onClose={dismissNameCheck} />
      ) : null}
      <DiscardGuard isDirty={formState.isDirty} />
    </Screen>
  );
}
