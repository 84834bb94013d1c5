import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MessageBubble } from '../../../components/help/MessageBubble';
import { Card } from '../../../components/layout/Card';
import { LinkCard } from '../../../components/layout/LinkCard';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { getCustomerName } from '../getCustomerName';
import { ReplyForm } from './ReplyForm';

function ReportedResource({ details: { resourceType, resourceId, reference, amountAud } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAud } = useFormatters();
  const label = t(`help.resourceTypes.${resourceType}`);

  if (resourceType === 'transfer') {
    return (
      <LinkCard
        icon="paper-plane-outline"
        title={label}
        subtitle={reference}
        value={formatAud(amountAud)}
        onPress={() => navigation.navigate('OperatorTransfer', { transferId: resourceId })}
      />
    );
  }
  return (
    <Card padding="detailRows">
      <DetailRow label={label} value={formatAud(amountAud)} />
      <CopyableDetailRow label={t('send.labels.reference')} value={reference} />
    </Card>
  );
}

/** The conversation of a problem report or a complaint. */
export function HelpCaseDetails({ staffCase, caseQuery }) {
  const { t } = useTranslation();
  const { status, customer, details, messages } = staffCase;

  return (
    <>
      {details.resourceType ? <ReportedResource details={details} /> : null}
      {messages.length > 0 ? <SectionHeader title={t('help.messages')} /> : null}
      {messages.map((message) => (
        <MessageBubble
          key={message.id}
          message={message}
          isOwn={message.isFromStaff}
          authorName={message.isFromStaff ? message.authorEmail : getCustomerName(customer)}
        />
      ))}
      {status === 'open' ? <ReplyForm caseQuery={caseQuery} /> : null}
    </>
  );
}
