import { useTranslation } from 'react-i18next';
import { DateTimeRow } from './DateTimeRow';
import { CopyableDetailRow } from './DetailRow';

const MAXIMUM_REFERENCE_LENGTH = 20;
const SUFFIX_LENGTH = 8;

/** Shows only the end of a provider's long `reference`, and copies all of it. */
export function ProviderReferenceRow({ label, reference }) {
  const isLong = reference.length > MAXIMUM_REFERENCE_LENGTH;
  const value = isLong ? `…${reference.slice(-SUFFIX_LENGTH)}` : reference;
  return <CopyableDetailRow label={label} value={value} copiedText={reference} />;
}

/** The rows that a bank or a payment provider asks for to trace a payment. */
export function TracingRows({ providerReference, createdAt }) {
  const { t } = useTranslation();

  return (
    <>
      <DateTimeRow label={t('send.labels.date')} timestamp={createdAt} />
      {providerReference ? (
        <ProviderReferenceRow
          label={t('send.labels.providerReference')}
          reference={providerReference}
        />
      ) : null}
    </>
  );
}
