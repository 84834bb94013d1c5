import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/graphics/Avatar';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { ListRow } from '../../../components/rows/ListRow';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useFormatters } from '../../../hooks/useFormatters';
import { useListKycSubmissionsInfiniteQuery } from '../../../services/operatorApi';
import { POLLING_INTERVAL_MS } from '../polling';
import { QueueScreen } from '../QueueScreen';

function SubmissionRow({ submission: { id, legalName, docType, ageSeconds, duplicateCustomers } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const isDuplicate = duplicateCustomers.length > 0;
  const documentLabel = t(
    isDuplicate ? 'operator.kyc.duplicate.title' : `operator.kyc.docTypes.${docType}`,
  );

  return (
    <ListRow
      leading={
        isDuplicate ? (
          <IconCircle tone="negative" icon="warning-outline" />
        ) : (
          <Avatar name={legalName} />
        )
      }
      title={legalName}
      subtitle={documentLabel}
      subtitleColor={isDuplicate ? 'negative' : 'textSecondary'}
      valueCaption={formatDuration(ageSeconds)}
      valueCaptionColor="warning"
      onPress={() => navigation.navigate('OperatorKycReview', { submissionId: id })}
    />
  );
}

const renderSubmission = (submission) => <SubmissionRow submission={submission} />;

export function KycQueueScreen() {
  const pollingOptions = usePollingOptions(POLLING_INTERVAL_MS);
  const submissionsQuery = useListKycSubmissionsInfiniteQuery(undefined, pollingOptions);

  return (
    <QueueScreen
      name="kyc"
      query={submissionsQuery}
      renderItem={renderSubmission}
      emptyKey="operator.kyc.empty"
    />
  );
}
