import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { Screen } from '../../../components/layout/Screen';
import { KeyboardAmountRow } from './KeyboardAmountRow';
import { QuoteCalculator } from './QuoteCalculator';
import { QuoteFooter } from './QuoteFooter';
import { QuoteTerms } from './QuoteTerms';
import { RecipientCard } from './RecipientCard';
import { useQuoteDraft } from './useQuoteDraft';
import { WalletMaximumNotice } from '../WalletMaximumNotice';

export function QuoteForm({ recipient, corridors, balances, config, initialSendAud, warning }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { minimumAud, rollingLimitDays } = config.transfers;
  const { payoutDecimals } = corridors.find(
    ({ countryCode }) => countryCode === recipient.countryCode,
  );
  const draft = useQuoteDraft({ recipient, payoutDecimals, initialSendAud, minimumAud });

  function changeRecipient() {
    // The next recipient can have another currency, so the amount carries over in AUD.
    const sendAud = draft.typedField === 'sendAud' ? draft.amount.value : draft.quote?.sendAud;
    navigation.setParams({ sendAud: sendAud ?? undefined });
    navigation.navigate('Recipients', { isPicking: true });
  }

  return (
    <Screen
      title={t('send.quote.title')}
      footer={
        <>
          <KeyboardAmountRow draft={draft} recipient={recipient} />
          <QuoteFooter draft={draft} availableAud={balances.AUD} limits={config.transfers} />
        </>
      }
    >
      <RecipientCard recipient={recipient} onChange={changeRecipient} />
      <Notice message={warning} />
      <QuoteCalculator
        draft={draft}
        recipient={recipient}
        availableAud={balances.AUD}
        autoFocus={!initialSendAud}
      />
      <WalletMaximumNotice quote={draft.quote} />
      <QuoteTerms draft={draft} recipient={recipient} rollingLimitDays={rollingLimitDays} />
    </Screen>
  );
}
