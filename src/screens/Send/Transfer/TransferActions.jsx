import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { CancelTransferButton } from './CancelTransferButton';
import { CardPaymentActions } from './CardPaymentActions';
import { useReceiptSharing } from './useReceiptSharing';

/**
 * A handle can pass to someone else, so another user is identified by ID. Returns null for a
 * withdrawal, which has neither a saved recipient nor a payee.
 */
export function getQuoteParams(transfer) {
  const { sender, userId, toUserId, recipient, recipientId } = transfer;
  if (sender) return { payeeId: userId };

  const draft = {
    sendAud: transfer.sendAud,
    receiveAmount: transfer.typedReceiveAmount,
    payoutCurrency: transfer.payoutCurrency,
    paymentReference: transfer.paymentReference,
  };
  if (toUserId) return { payeeId: toUserId, ...draft };
  if (!recipientId) return null;
  return {
    recipientId,
    ...draft,
    expectedName: recipient.name,
    expectedAccountNumber: recipient.accountNumber,
  };
}

/** Returns the `labelKey` and `route` of the step that follows `transfer`, or null. */
export function getNextStep(transfer) {
  const { status, failureCause, recipientId, sender } = transfer;
  // A transfer under review can look unsent, and repeating it would pay twice.
  if (status === 'flagged') return null;
  if (status === 'failed') {
    const params = { ...getQuoteParams(transfer), paymentMethod: 'card' };
    return { labelKey: 'funding.failed.action', route: ['SendQuote', params] };
  }
  if (failureCause) {
    const route = ['RecipientForm', { recipientId }];
    return recipientId && { labelKey: 'send.detail.editRecipient', route };
  }

  const quoteParams = getQuoteParams(transfer);
  const labelKey = sender ? 'send.detail.sendBack' : 'send.detail.sendAgain';
  return quoteParams && { labelKey, route: ['SendQuote', quoteParams] };
}

export function TransferActions({ transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareReceipt, isSharing } = useReceiptSharing(transfer);
  if (transfer.status === 'created') return <CardPaymentActions transfer={transfer} />;

  const nextStep = getNextStep(transfer);

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('send.detail.shareReceipt')}
        isLoading={isSharing}
        onPress={shareReceipt}
      />
      {transfer.isCancellable ? <CancelTransferButton transfer={transfer} /> : null}
      {nextStep ? (
        <Button
          label={t(nextStep.labelKey)}
          onPress={() => navigation.navigate(...nextStep.route)}
        />
      ) : null}
    </ButtonRow>
  );
}
