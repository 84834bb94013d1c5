import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { Avatar } from '../../../components/graphics/Avatar';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { TimingRows } from '../../../components/schedules/TimingRows';
import { DestinationCard } from '../../../components/sending/DestinationCard';
import { KeyboardAmountRow } from '../../../components/sending/KeyboardAmountRow';
import { TransferCalculator } from '../../../components/sending/TransferCalculator';
import { Footnote } from '../../../components/text/Footnote';
import { isKnownAsset } from '../../../constants/currencies';
import { getFutureDate, REPEATING_FREQUENCIES } from '../../../utils/schedules';
import { getDraftSendAud } from '../../../utils/transferAmounts';
import { resolvePaymentMethod } from '../payments';
import { WalletMaximumNotice } from '../WalletMaximumNotice';
import { PaymentRow } from './PaymentRow';
import { QuoteFooter } from './QuoteFooter';
import { QuoteTerms } from './QuoteTerms';
import { ReferenceRow } from './ReferenceRow';
import { useQuoteDraft } from './useQuoteDraft';

const FREQUENCIES = ['now', 'once', ...REPEATING_FREQUENCIES];

function getInitialTiming(scheduleLeadDays) {
  const frequency = scheduleLeadDays ? 'fortnightly' : 'now';
  return { frequency, startDate: getFutureDate(scheduleLeadDays ?? 1) };
}

export function QuoteForm({
  recipient,
  corridors,
  balances,
  config,
  initialAmount,
  initialPayment,
  initialReference,
  scheduleLeadDays,
  warning,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { minimumAud, rollingLimitDays } = config.transfers;
  const { payoutDecimals } = corridors.find(
    ({ countryCode }) => countryCode === recipient.countryCode,
  );
  const [paymentChoice, setPaymentChoice] = useState(initialPayment);
  const [isPickingPayment, setIsPickingPayment] = useState(false);
  const [timing, setTiming] = useState(() => getInitialTiming(scheduleLeadDays));
  // A schedule is always paid from the wallet.
  const isScheduled = timing.frequency !== 'now';
  const sourceAsset = isKnownAsset(paymentChoice) && !isScheduled ? paymentChoice : undefined;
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
  const reference = { paymentReference: paymentReference || undefined };

  function changeRecipient() {
    navigation.setParams({ sendAud, receiveAmount: undefined });
    navigation.navigate('Recipients', { isPicking: true });
  }

  function openConfirmation() {
    Keyboard.dismiss();
    navigation.navigate('SendConfirm', {
      quoteRequest: draft.request,
      paymentMethod,
      ...reference,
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
            scheduleFields={isScheduled ? { ...draft.request, ...timing, ...reference } : null}
            onChangePayment={() => setIsPickingPayment(true)}
            onContinue={openConfirmation}
          />
        </>
      }
    >
      <DestinationCard
        leading={<Avatar name={recipient.name} countryCode={recipient.countryCode} />}
        title={recipient.name}
        account={recipient}
        changeLabel={t('send.quote.changeRecipient')}
        onChange={changeRecipient}
      />
      <Notice message={warning} />
      <TransferCalculator draft={draft} destination={recipient} autoFocus={!initialAmount.value} />
      <WalletMaximumNotice quote={draft.quote} />
      <Card padding="listRows">
        {isScheduled ? null : (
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
        )}
        <TimingRows
          type="transfer"
          frequencies={FREQUENCIES}
          timing={timing}
          onChange={setTiming}
        />
        <ReferenceRow value={paymentReference} onChange={setPaymentReference} />
      </Card>
      {isScheduled ? (
        <Footnote>{t(`schedules.notes.${draft.typedField}`)}</Footnote>
      ) : (
        <QuoteTerms draft={draft} recipient={recipient} rollingLimitDays={rollingLimitDays} />
      )}
    </Screen>
  );
}
