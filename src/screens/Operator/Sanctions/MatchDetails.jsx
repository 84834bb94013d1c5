import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { DetailRow } from '../../../components/rows/DetailRow';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { TextRow } from '../Cases/TextRow';

const ISO_DATE = /\b(19|20)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])\b/g;

/** Leaves out each of the `[label, value]` pairs in `rows` that has no value. */
function PersonCard({ name, rows, children }) {
  return (
    <Card padding="detailRows">
      <Text variant="heading" className="pb-1 pt-2">
        {name}
      </Text>
      {rows.map(([label, value]) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
      {children}
    </Card>
  );
}

function ScreenedPerson({ match: { party, screenedName, dob, recipient } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const rows = [
    [t('cases.sanctions.dob'), dob ? formatDate(dob) : t('cases.sanctions.unknown')],
    [t('cases.sanctions.country'), recipient && t(`common.countries.${recipient.countryCode}`)],
    [recipient && t(`common.payoutMethods.${recipient.method}`), recipient?.formattedAccountNumber],
  ];

  return (
    <>
      <SectionHeader title={t(`cases.sanctions.parties.${party}`)} />
      <PersonCard name={screenedName} rows={rows} />
    </>
  );
}

function Listing({ match: { listedName, entry } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const otherNames = entry.names.map(({ text }) => text).filter((text) => text !== listedName);
  const rows = [
    // The list gives dates of birth as free text.
    [t('cases.sanctions.dob'), entry.birthDates.replace(ISO_DATE, (date) => formatDate(date))],
    [t('cases.sanctions.birthPlace'), entry.birthPlace],
    [t('cases.sanctions.citizenship'), entry.citizenship],
    [t('cases.sanctions.regime'), entry.regime],
  ];

  return (
    <>
      <SectionHeader title={t('cases.sanctions.listing', { reference: entry.reference })} />
      <PersonCard name={listedName} rows={rows}>
        <TextRow label={t('cases.sanctions.otherNames')} text={otherNames.join(' · ')} />
        <TextRow label={t('cases.sanctions.information')} text={entry.information} />
      </PersonCard>
    </>
  );
}

export function MatchDetails({ staffCase: { subject: match } }) {
  return (
    <>
      <ScreenedPerson match={match} />
      <Listing match={match} />
    </>
  );
}
