import { useTranslation } from 'react-i18next';
import { DateTimeRow } from './DateTimeRow';
import { CopyableDetailRow } from './DetailRow';

const MAXIMUM_REFERENCE_LENGTH = 20;
const SUFFIX_LENGTH = 8;

function abbreviateReference(reference) {
  const isLong = reference.length > MAXIMUM_REFERENCE_LENGTH;
  return isLong ? `…${reference.slice(-SUFFIX_LENGTH)}` : reference;
}

/** The rows that a bank or a payment provider asks for to trace a payment. */
export function TracingRows({ providerReference, createdAt }) {
  const { t } = useTranslation();

  return (
    <>
      <DateTimeRow label={t('send.labels.date')} timestamp={createdAt} />
      {providerReference ? (
        <CopyableDetailRow
          label={t('send.labels.providerReference')}
          value={abbreviateReference(providerReference)}
          copiedText={providerReference}
        />
      ) : null}
    </>
  );
}
