import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FooterHint } from '../../components/forms/FooterHint';
import { FormFooter } from '../../components/forms/FormFooter';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Text } from '../../components/text/Text';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSubmitKycMutation } from '../../services/kycApi';
import { AddressFields, EMPTY_ADDRESS } from '../../components/identity/AddressFields';
import { LegalNameField } from '../../components/identity/LegalNameField';
import { LegalLinks } from '../../components/legal/LegalLinks';
import { DateOfBirthField } from '../../components/identity/DateOfBirthField';
import { DocumentFields } from '../../components/identity/DocumentFields';
import { IssuerField } from './IssuerField';

const EMPTY_SUBMISSION = {
  legalName: '',
  dob: '',
  address: EMPTY_ADDRESS,
  docType: 'passport',
};

function getDefaultValues({ legalName, dob, address, docType, docIssuer }) {
  const issuers = { passport: '', licence: '', [docType]: docIssuer ?? '' };
  return { legalName, dob, address, docType, issuers, docNumber: '' };
}

/** `notice` replaces the introduction above the fields. */
export function VerificationForm({ previousSubmission = EMPTY_SUBMISSION, notice }) {
  const { t } = useTranslation();
  const [submitKyc] = useSubmitKycMutation();
  const form = useForm({ defaultValues: getDefaultValues(previousSubmission) });
  const { control, formState, setFocus } = form;
  const { submitForm } = useFormSubmit(form, ({ issuers, ...fields }) =>
    submitKyc({ ...fields, docIssuer: issuers[fields.docType] }),
  );
  const hasFieldErrors = Object.keys(formState.errors).some((name) => name !== 'root');

  const footer = (
    <>
      {hasFieldErrors ? (
        <FooterHint
          color="negative"
          icon="alert-circle-outline"
          message={t('verification.form.hasErrors')}
        />
      ) : null}
      <FormFooter control={control} label={t('verification.form.submit')} onSubmit={submitForm} />
    </>
  );

  return (
    <Screen title={t('verification.title')} footer={footer}>
      {notice ?? (
        <View className="gap-1 pt-1">
          <Text role="heading" variant="heading">
            {t('verification.form.title')}
          </Text>
          <Text color="textSecondary">{t('verification.form.introduction')}</Text>
        </View>
      )}
      <SectionHeader title={t('verification.form.personalDetails')} />
      <LegalNameField control={control} />
      <DateOfBirthField control={control} />
      <AddressFields control={control} setFocus={setFocus} />
      <DocumentFields control={control} onSubmit={submitForm}>
        <IssuerField control={control} setFocus={setFocus} />
      </DocumentFields>
      <LegalLinks message={t('support.documents.verification')} />
      <DiscardGuard isDirty={formState.isDirty} />
    </Screen>
  );
}
