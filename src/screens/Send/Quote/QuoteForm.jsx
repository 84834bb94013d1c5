import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { KeyboardAmountRow } from './KeyboardAmountRow';
import { PaymentRow } from './PaymentRow';
import { QuoteCalculator } from './QuoteCalculator';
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
  const draft = useQuoteDraft({ recipient, payoutDecimals, initialAmount, minimumAud });
  const [paymentReference, setPaymentReference] = useState(initialReference);

  function changeRecipient() {
    // The next recipient can have another currency, so the amount carries over in AUD.
    const sendAud = draft.typedField === 'sendAud' ? draft.amount.value : draft.quote?.sendAud;
    navigation.setParams({ sendAud: sendAud ?? undefined, receiveAmount: undefined });
    navigation.navigate('Recipients', { isPicking: true });
  }

  function openConfirmation() {
    Keyboard.dismiss();
    navigation.navigate('SendConfirm', {
      quoteRequest: draft.request,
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
            availableAud={balances.AUD}
            limits={config.transfers}
            onContinue={openConfirmation}
          />
        </>
      }
    >
      <RecipientCard recipient={recipient} onChange={changeRecipient} />
      <Notice message={warning} />
      <QuoteCalculator draft={draft} recipient={recipient} autoFocus={!initialAmount.value} />
      <WalletMaximumNotice quote={draft.quote} />
      <Card padding="listRows">
        <PaymentRow balances={balances} />
        <ReferenceRow value={paymentReference} onChange={setPaymentReference} />
      </Card>
      <QuoteTerms draft={draft} recipient={recipient} rollingLimitDays={rollingLimitDays} />
    </Screen>
  );
}
