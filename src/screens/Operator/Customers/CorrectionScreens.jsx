import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { EmailField } from '../../../components/forms/EmailField';
import { FormFooter } from '../../../components/forms/FormFooter';
import { AddressFields, EMPTY_ADDRESS } from '../../../components/identity/AddressFields';
import { Screen } from '../../../components/layout/Screen';
import { ReasonField } from '../../../components/sheets/DecisionSheet';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useRunStaffActionMutation } from '../../../services/customersApi';
import { useGetCustomerQuery } from '../../../services/operatorApi';
import { normalizeEmail } from '../../../services/securityApi';
import { createResultFinder } from '../../../utils/lostResponses';
import { showSuccessToast } from '../../../utils/toasts';

/** Submits `form` as the staff action `action`. `children` holds the fields before the reason. */
function CorrectionForm({ customerId, action, form, findResult, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [runStaffAction] = useRunStaffActionMutation();
  const getText = (name) => t(`customer.${action}.${name}`);

  const { submitForm } = useFormSubmit(
    form,
    (fields) => runStaffAction({ id: customerId, action, ...fields }),
    {
      findResult,
      onSuccess: () => showSuccessToast(getText('success')),
      navigate: () => navigation.popTo('OperatorCustomer', { customerId }),
    },
  );

  return (
    <Screen
      title={getText('action')}
      footer={
        <FormFooter control={form.control} label={getText('confirm')} onSubmit={submitForm} />
      }
    >
      <Notice icon="shield-outline" message={getText('message')} />
      {children}
      <ReasonField form={form} />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}

export function CorrectEmailScreen({ route }) {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const customerQuery = useGetCustomerQuery(customerId);
  const form = useForm({ defaultValues: { email: '', reason: '' } });

  const findCorrection = ({ email }) =>
    createResultFinder(customerQuery, ({ user }) => user.email === normalizeEmail(email))();

  return (
    <CorrectionForm
      customerId={customerId}
      action="correct-email"
      form={form}
      findResult={findCorrection}
    >
      <EmailField
        control={form.control}
        label={t('customer.correct-email.label')}
        autoComplete="off"
        textContentType="none"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('reason')}
      />
    </CorrectionForm>
  );
}

export function CorrectAddressScreen({ route }) {
  const form = useForm({ defaultValues: { address: EMPTY_ADDRESS, reason: '' } });
  return (
    <CorrectionForm customerId={route.params.customerId} action="correct-address" form={form}>
      <AddressFields isForStaff control={form.control} setFocus={form.setFocus} />
    </CorrectionForm>
  );
}
