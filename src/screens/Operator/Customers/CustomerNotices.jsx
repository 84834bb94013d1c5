import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { getCaseType } from '../Cases/caseTypes';
import { useCaseBadge } from '../Cases/useCaseBadge';

const VISIBLE_CASE_COUNT = 3;

function CaseNotice({ staffCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAud } = useFormatters();
  const { id, number, type, details, isOverdue } = staffCase;
  const status = useCaseBadge(staffCase).label;

  return (
    <Notice
      tone={isOverdue ? 'negative' : 'warning'}
      icon={getCaseType(type).icon}
      title={t(`cases.types.${type}.title`)}
      message={[number, details.amountAud && formatAud(details.amountAud), status]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('OperatorCase', { caseId: id })}
    />
  );
}

/** What staff should know before they act: open cases, a rejection and a payment review. */
export function CustomerNotices({ customer: { id, user, openCases, paymentsReviewedUntil } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();

  return (
    <>
      {openCases.slice(0, VISIBLE_CASE_COUNT).map((staffCase) => (
        <CaseNotice key={staffCase.id} staffCase={staffCase} />
      ))}
      {openCases.length > VISIBLE_CASE_COUNT ? (
        <Notice
          icon="folder-open-outline"
          message={t('customer.moreCases')}
          onPress={() => navigation.navigate('OperatorCustomerCases', { customerId: id })}
        />
      ) : null}
      <Notice
        tone="negative"
        title={t('operator.kyc.rejectReason')}
        message={user.kycRejectReason}
      />
      {paymentsReviewedUntil ? (
        <Notice
          icon="time-outline"
          message={t('customer.paymentReview', { time: formatDateTime(paymentsReviewedUntil) })}
        />
      ) : null}
    </>
  );
}
