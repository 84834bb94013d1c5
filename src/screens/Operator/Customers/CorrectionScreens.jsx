import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { EmailField } from '../../../components/forms/EmailField';
import { FormFooter } from '../../../components/forms/FormFooter';
import { AddressFields, EMPTY_ADDRESS } from '../../../components/identity/AddressFields';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ReasonField } from '../../../components/sheets/DecisionSheet';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useRunStaffActionMutation } from '../../../services/customersApi';
import { useGetCustomerQuery } from '../../../services/operatorApi';
import { normalizeEmail } from '../../../services/securityApi';
import { createResultFinder } from '../../../utils/lostResponses';
import { showSuccessToast } from '../../../utils/toasts';
import { CustomerRow } from '../CustomerRow';

/**
 * Submits `form` as the staff action `action`. `children` holds the fields before the reason.
 * `isApplied(customer, values)` tells whether a request whose response was lost took effect.
 */
function CorrectionForm({ customerId, action, form, isApplied, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [runStaffAction] = useRunStaffActionMutation();
  const customerQuery = useGetCustomerQuery(customerId);
  const user = customerQuery.currentData?.user;
  const getText = (name) => t(`customer.${action}.${name}`);
  const findResult = (values) =>
    isApplied && createResultFinder(customerQuery, (customer) => isApplied(customer, values))();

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
      refreshQuery={customerQuery}
      footer={
        <FormFooter control={form.control} label={getText('confirm')} onSubmit={submitForm} />
      }
    >
      {user ? (
        <Card padding="listRows">
          <CustomerRow customer={user} hasChevron={false} onPress={undefined} />
        </Card>
      ) : null}
      <Notice message={getText('message')} />
      {children}
      <ReasonField form={form} />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}

export function CorrectEmailScreen({ route }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: '', reason: '' } });

  return (
    <CorrectionForm
      customerId={route.params.customerId}
      action="correct-email"
      form={form}
      isApplied={({ user }, { email }) => user.email === normalizeEmail(email)}
    >
      <EmailField
        control={form.control}
        label={t('customer.correct-email.label')}
        requiredMessage={t('customer.correct-email.required')}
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
