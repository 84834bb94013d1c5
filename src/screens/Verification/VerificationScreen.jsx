import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useGetMeQuery } from '../../services/usersApi';
import { VerificationApproved } from './VerificationApproved';
import { VerificationForm } from './VerificationForm';
import { VerificationPending } from './VerificationPending';
import { VerificationRejected } from './VerificationRejected';

const POLLING_INTERVAL_MS = 5000;
const COMPONENTS_BY_STATUS = {
  none: VerificationForm,
  pending: VerificationPending,
  rejected: VerificationRejected,
  approved: VerificationApproved,
};

export function VerificationScreen() {
  const { kycStatus } = useCurrentUser();
  const isPending = kycStatus === 'pending';
  useGetMeQuery(undefined, usePollingOptions(POLLING_INTERVAL_MS, { isEnabled: isPending }));

  const StatusComponent = COMPONENTS_BY_STATUS[kycStatus] ?? VerificationPending;
  return <StatusComponent />;
}
