import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { useReceiptSharing } from './useReceiptSharing';

/**
 * A handle can pass to someone else, so another user is identified by ID. Returns null for a closing
 * withdrawal, which has neither a saved recipient nor a payee.
 */
function getQuoteParams({ sender, userId, toUserId, recipient, recipientId, sendAud }) {
  if (sender) return { payeeId: userId };
  if (toUserId) return { payeeId: toUserId, sendAud };
  if (!recipientId) return null;
  return {
    recipientId,
    sendAud,
    expectedName: recipient.name,
    expectedAccountNumber: recipient.accountNumber,
  };
}

export function TransferActions({ transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareReceipt, isSharing } = useReceiptSharing(transfer);
  // A transfer under review can look unsent, and repeating it would pay twice.
  const quoteParams = transfer.status === 'flagged' ? null : getQuoteParams(transfer);

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('send.detail.shareReceipt')}
        isLoading={isSharing}
        onPress={shareReceipt}
      />
      {quoteParams ? (
        <Button
          label={t(transfer.sender ? 'send.detail.sendBack' : 'send.detail.sendAgain')}
          onPress={() => navigation.navigate('SendQuote', quoteParams)}
        />
      ) : null}
    </ButtonRow>
  );
}
