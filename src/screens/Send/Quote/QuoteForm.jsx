import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { KeyboardAmountRow } from '../../../components/sending/KeyboardAmountRow';
import { getDraftSendAud } from '../../../utils/transferAmounts';
import { PaymentRow } from './PaymentRow';
import { TransferCalculator } from '../../../components/sending/TransferCalculator';
import { ASSETS } from '../../../constants/currencies';
import { resolvePaymentMethod } from '../payments';
import { QuoteFooter } from './QuoteFooter';
import { QuoteTerms } from './QuoteTerms';
import { RecipientCard } from './RecipientCard';
import { ReferenceRow } from './ReferenceRow';
import { useQuoteDraft } from './useQuoteDraft';
import { WalletMaximumNotice } from '../WalletMaximumNotice';

export function QuoteForm({
  recipient,
  corridors,
  balances,
  config,
  initialAmount,
  initialReference,
  warning,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { minimumAud, rollingLimitDays } = config.transfers;
  const { payoutDecimals } = corridors.find(
    ({ countryCode }) => countryCode === recipient.countryCode,
  );
  const [paymentChoice, setPaymentChoice] = useState(null);
  const [isPickingPayment, setIsPickingPayment] = useState(false);
  const sourceAsset = paymentChoice in ASSETS ? paymentChoice : undefined;
  const draft = useQuoteDraft({
    recipient,
    payoutDecimals,
    initialAmount,
    minimumAud,
    sourceAsset,
  });
  const sendAud = getDraftSendAud(draft);
  const paymentMethod = resolvePaymentMethod(paymentChoice, {
    sendAud,
    availableAud: balances.AUD,
    minimumSendAud: minimumAud,
  });
  const [paymentReference, setPaymentReference] = useState(initialReference);

  function changeRecipient() {
    navigation.setParams({ sendAud, receiveAmount: undefined });
    navigation.navigate('Recipients', { isPicking: true });
  }

  function openConfirmation() {
    Keyboard.dismiss();
    navigation.navigate('SendConfirm', {
      quoteRequest: draft.request,
      paymentMethod,
      paymentReference: paymentReference || undefined,
    });
  }

  return (
    <Screen
      title={t('send.quote.title')}
      footer={
        <>
          <KeyboardAmountRow draft={draft} recipient={recipient} />
          <QuoteFooter
            draft={draft}
            payment={{ paymentMethod, balances }}
            limits={config.transfers}
            onChangePayment={() => setIsPickingPayment(true)}
            onContinue={openConfirmation}
          />
        </>
      }
    >
      <RecipientCard recipient={recipient} onChange={changeRecipient} />
      <Notice message={warning} />
      <TransferCalculator draft={draft} destination={recipient} autoFocus={!initialAmount.value} />
      <WalletMaximumNotice quote={draft.quote} />
      <Card padding="listRows">
        <PaymentRow
          paymentMethod={paymentMethod}
          isPicking={isPickingPayment}
          onPickingChange={setIsPickingPayment}
          onChange={setPaymentChoice}
          sendAud={sendAud}
          quote={draft.quote}
          balances={balances}
          sourceAsset={sourceAsset}
          minimumCardAud={config.fundings.minimumAud}
        />
        <ReferenceRow value={paymentReference} onChange={setPaymentReference} />
      </Card>
      <QuoteTerms draft={draft} recipient={recipient} rollingLimitDays={rollingLimitDays} />
    </Screen>
  );
}
