import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { SupportButton } from '../../components/buttons/SupportButton';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useGetKycQuery } from '../../services/kycApi';
import { SubmissionSummary } from './SubmissionSummary';
import { VerificationForm } from './VerificationForm';

export function VerificationRejected() {
  const { t } = useTranslation();
  const { kycRejectReason } = useCurrentUser();
  const kycQuery = useGetKycQuery();
  const [isEditing, setIsEditing] = useState(false);

  const reasonNotice = (
    <Notice tone="negative" title={t('verification.rejected.reason')} message={kycRejectReason} />
  );
  if (isEditing) {
    return (
      <VerificationForm previousSubmission={kycQuery.data?.submission} notice={reasonNotice} />
    );
  }

  return (
    <Screen
      title={t('verification.title')}
      refreshQuery={kycQuery}
      headerAction={<SupportButton />}
      footer={
        <Button
          label={t('verification.rejected.resubmit')}
          isLoading={kycQuery.isLoading}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <EmptyState
        illustration="rejectedIdentity"
        title={t('verification.rejected.title')}
        message={t('verification.rejected.message')}
      />
      {reasonNotice}
      <SubmissionSummary kycQuery={kycQuery} />
    </Screen>
  );
}
