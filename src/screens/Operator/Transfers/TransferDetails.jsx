import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/graphics/Avatar';
import { Card } from '../../../components/layout/Card';
import { DetailHeader } from '../../../components/layout/DetailHeader';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { Notice } from '../../../components/feedback/Notice';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { StatusBadge } from '../../../components/feedback/StatusBadge';
import { Timeline } from '../../../components/rows/Timeline';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTransferFormatters } from '../../../hooks/useTransferFormatters';
import { CustomerRow } from '../CustomerRow';
import { ProviderResponse } from './ProviderResponse';
import { RecentTransfers } from './RecentTransfers';
import { isOpenStatus, TRANSFER_STATUS_BADGES } from './transferStatuses';

function getStepState(eventStatus, transfer) {
  if (eventStatus === 'failed') return 'failed';
  return eventStatus === transfer.status && isOpenStatus(eventStatus) ? 'current' : 'completed';
}

function TransferTimeline({ transfer }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const { timeline, flagReason, failureReason } = transfer;
  const notesByStatus = {
    flagged: flagReason && t(`operator.flags.${flagReason}.title`),
    refunded: failureReason,
  };

  const steps = timeline.map(({ status, createdAt }) => ({
    title: t(`operator.transferEvents.${status}`),
    caption: [formatRelativeDateTime(createdAt), notesByStatus[status]].filter(Boolean).join('\n'),
    state: getStepState(status, transfer),
  }));
  return <Timeline steps={steps} />;
}

/** A titled card of `fields`, each `{ name, value, isCopyable? }`. It omits those without a value. */
function FieldsSection({ title, fields }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={title} />
      <Card padding="detailRows">
        {fields
          .filter((field) => field.value)
          .map(({ name, value, isCopyable }) => {
            const Row = isCopyable ? CopyableDetailRow : DetailRow;
            return <Row key={name} label={t(`operator.transfers.fields.${name}`)} value={value} />;
          })}
      </Card>
    </>
  );
}

function listRecipientFields({ recipient }, t) {
  const { name, handle, countryCode, method, providerName, formattedAccountNumber } = recipient;
  if (method === 'wallet') {
    return [
      { name: 'name', value: name },
      { name: 'handle', value: `@${handle}`, isCopyable: true },
    ];
  }
  return [
    { name: 'name', value: name },
    { name: 'country', value: t(`common.countries.${countryCode}`) },
    { name: 'town', value: recipient.town },
    { name: 'method', value: t(`common.payoutMethods.${method}`) },
    { name: 'provider', value: providerName },
    { name: 'account', value: formattedAccountNumber, isCopyable: true },
    {
      name: 'purpose',
      value: recipient.purpose && t(`recipients.purpose.options.${recipient.purpose}`),
    },
  ];
}

function listPaymentFields(transfer, { formatAud, formatPayout, formatRate }) {
  const { reference, payoutRef, feeAud, payoutCurrency } = transfer;
  const isConverted = payoutCurrency !== 'AUD';
  return [
    { name: 'reference', value: reference, isCopyable: true },
    { name: 'fee', value: formatAud(feeAud) },
    { name: 'rate', value: isConverted && formatRate(transfer) },
    { name: 'receiveAmount', value: formatPayout(transfer) },
    { name: 'payoutRef', value: payoutRef, isCopyable: true },
  ];
}

function FlagNotice({ flagReason }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="flag-outline"
      title={t(`operator.flags.${flagReason}.title`)}
      message={`${t(`operator.flags.${flagReason}.message`)} ${t('operator.flags.confidential')}`}
    />
  );
}

function AccountHolderNotice({ accountHolder }) {
  const { t } = useTranslation();
  if (!accountHolder)
    return <Notice icon="help-circle-outline" message={t('withdrawals.review.unknown')} />;

  const { name, isMatch } = accountHolder;
  return (
    <Notice
      tone={isMatch ? 'positive' : 'negative'}
      icon={isMatch ? 'checkmark-circle-outline' : 'alert-circle-outline'}
      title={t('withdrawals.review.holder', { name })}
      message={t(isMatch ? 'withdrawals.review.match' : 'withdrawals.review.mismatch')}
    />
  );
}

function FrozenPartyNotices({ transfer: { isSenderFrozen, isPayeeFrozen } }) {
  const { t } = useTranslation();
  const parties = [isSenderFrozen && 'sender', isPayeeFrozen && 'payee'].filter(Boolean);
  return parties.map((party) => (
    <Notice
      key={party}
      tone="negative"
      icon="snow-outline"
      message={t(`operator.transfers.frozen.${party}`)}
    />
  ));
}

/** @param {{ transfer: import('../../../services/operatorApi').OperatorTransfer }} props */
export function TransferDetails({ transfer, children }) {
  const { t } = useTranslation();
  const formatters = useTransferFormatters();
  const { status, recipient, customer, sendAud, flagReason, hasCollectionCode } = transfer;

  return (
    <>
      <DetailHeader
        icon={
          <Avatar
            variant="surface"
            name={recipient.name}
            countryCode={recipient.countryCode}
            size={64}
          />
        }
        amount={formatters.formatAud(sendAud)}
        caption={formatters.formatCounterparty(transfer)}
        badge={
          <StatusBadge
            {...TRANSFER_STATUS_BADGES[status]}
            label={t(`operator.transferStatuses.${status}`)}
          />
        }
      />
      {status === 'flagged' ? <FlagNotice flagReason={flagReason} /> : null}
      {status === 'flagged' && transfer.isWithdrawal ? (
        <AccountHolderNotice accountHolder={transfer.accountHolder} />
      ) : null}
      {isOpenStatus(status) ? <FrozenPartyNotices transfer={transfer} /> : null}
      {status === 'processing' && hasCollectionCode ? (
        <Notice
          tone="positive"
          icon="cash-outline"
          message={t('operator.transfers.readyForPickup')}
        />
      ) : null}
      <TransferTimeline transfer={transfer} />
      <ProviderResponse transfer={transfer} />
      {children}
      <SectionHeader title={t('operator.transfers.sender')} />
      <Card padding="listRows">
        <CustomerRow customer={customer} />
      </Card>
      {status === 'flagged' ? <RecentTransfers transfer={transfer} /> : null}
      <FieldsSection
        title={t('operator.transfers.recipient')}
        fields={listRecipientFields(transfer, t)}
      />
      <FieldsSection
        title={t('operator.transfers.payment')}
        fields={listPaymentFields(transfer, formatters)}
      />
    </>
  );
}
