import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/feedback/Notice';
import { selectSessionEndReason } from '../../features/sessionSlice';

/** Says why the last session ended, unless the user signed out. */
export function SessionEndNotice() {
  const { t } = useTranslation();
  const reason = useSelector(selectSessionEndReason);
  if (!reason) return null;

  return (
    <Notice
      tone={reason === 'account_closed' ? 'positive' : 'warning'}
      message={t([`auth.sessionEnded.${reason}`, 'errors.unauthenticated'])}
    />
  );
}
