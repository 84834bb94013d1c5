import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionSheet } from '../../../components/sheets/DecisionSheet';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import {
  useApproveKycSubmissionMutation,
  useGetKycSubmissionQuery,
  useRejectKycSubmissionMutation,
} from '../../../services/operatorApi';
import { createResultFinder } from '../../../utils/lostResponses';
import { ReviewButtons } from '../ReviewButtons';
import { SubmissionDetails } from './SubmissionDetails';
import { VerificationMethodField } from './VerificationMethodField';

const SUGGESTION_NAMES = ['name', 'document', 'address'];

function ReviewSheets({ submissionQuery, decision, onClose, onSuccess }) {
  const { t } = useTranslation();
  const [approveSubmission] = useApproveKycSubmissionMutation();
  const [rejectSubmission] = useRejectKycSubmissionMutation();
  const { id, legalName, customer, duplicateCustomers } = submissionQuery.currentData;
  const context = duplicateCustomers.length > 0 ? 'duplicate' : undefined;
  const language = t(`operator.languages.${customer.language}`);
  const sheetProps = { textParams: { name: legalName, language, context }, onClose, onSuccess };
  const findStatus = (expectedStatus) =>
    createResultFinder(submissionQuery, ({ status }) => status === expectedStatus);

  return (
    <>
      <DecisionSheet
        {...sheetProps}
        isVisible={decision === 'approve'}
        textKey="operator.kyc.approve"
        Fields={VerificationMethodField}
        onSubmit={(_reason, fieldValues) => approveSubmission({ id, ...fieldValues })}
        findResult={findStatus('approved')}
      />
      <DecisionSheet
        {...sheetProps}
        isDestructive
        isReasonRequired
        isVisible={decision === 'reject'}
        textKey="operator.kyc.reject"
        suggestions={SUGGESTION_NAMES.map((name) => ({
          label: t(`operator.kyc.suggestions.${name}.label`),
          reason: t(`operator.kyc.suggestions.${name}.reason`, { lng: customer.language }),
        }))}
        onSubmit={(reason) => rejectSubmission({ id, reason })}
        findResult={findStatus('rejected')}
      />
    </>
  );
}

export function KycReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const submissionQuery = useGetKycSubmissionQuery(route.params.submissionId);
  const submission = submissionQuery.currentData;
  const [decision, setDecision] = useState(null);

  const footer =
    submission?.status === 'pending' ? (
      <ReviewButtons
        partyIds={[submission.userId]}
        refusal={{ label: t('operator.kyc.reject.action'), onPress: () => setDecision('reject') }}
        approval={{
          label: t('operator.kyc.approve.action'),
          onPress: () => setDecision('approve'),
        }}
      />
    ) : null;

  return (
    <Screen title={t('operator.kyc.title')} refreshQuery={submissionQuery} footer={footer}>
      <QueryState query={submissionQuery} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <SubmissionDetails submission={submission} />
            <ReviewSheets
              submissionQuery={submissionQuery}
              decision={decision}
              onClose={() => setDecision(null)}
              onSuccess={() => navigation.goBack()}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
