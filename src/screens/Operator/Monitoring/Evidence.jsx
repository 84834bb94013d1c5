import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { ListRow } from '../../../components/rows/ListRow';
import { Footnote } from '../../../components/text/Footnote';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeDecline } from '../../../utils/describeFunding';
import { EvidenceTransferRow } from '../Transfers/TransferRows';

/** `details` counts all of the evidence, of which the case lists the newest `rowCount` items. */
function EvidenceSection({ textKey, details, rowCount, children }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t(textKey, details)} />
      <Card padding="listRows">{children}</Card>
      {rowCount < details.count ? (
        <Footnote>{t('cases.evidence.newest', { rowCount })}</Footnote>
      ) : null}
    </>
  );
}

export function TransferEvidence({ staffCase: { type, details, subject } }) {
  const { transfers } = subject;
  return (
    <EvidenceSection
      textKey="cases.evidence.transfers"
      details={details}
      rowCount={transfers.length}
    >
      {transfers.map((transfer) => (
        <EvidenceTransferRow
          key={transfer.id}
          transfer={transfer}
          isSenderShown={type === 'shared_account'}
        />
      ))}
    </EvidenceSection>
  );
}

export function DeclineEvidence({ staffCase: { details, subject } }) {
  const { t } = useTranslation();
  const { formatAud, formatRelativeDateTime } = useFormatters();
  const { declines } = subject;
  return (
    <EvidenceSection textKey="cases.evidence.declines" details={details} rowCount={declines.length}>
      {declines.map(({ id, reference, amountAud, failureReason, createdAt }) => (
        <ListRow
          key={id}
          leading={<IconCircle icon="card-outline" tone="negative" />}
          title={reference}
          subtitle={[
            formatRelativeDateTime(createdAt),
            failureReason && describeDecline(t, failureReason),
          ]
            .filter(Boolean)
            .join('\n')}
          value={formatAud(amountAud)}
        />
      ))}
    </EvidenceSection>
  );
}
