import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { FooterHint } from '../../../components/forms/FooterHint';
import { Notice } from '../../../components/feedback/Notice';
import { useIsExpired } from '../../../hooks/useDeadline';
import { useMoneyDisabledReason } from '../../../hooks/useMoneyAction';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { findQuoteRestriction } from '../findQuoteRestriction';
import { QuoteCountdown } from '../QuoteCountdown';
import { RestrictionHint } from '../RestrictionHint';
import { ScheduleButton } from './ScheduleButton';

function DisabledAction({ isScheduled, reason, children = <FooterHint message={reason} /> }) {
  const { t } = useTranslation();
  return (
    <>
      {children}
      {isScheduled ? (
        <Button isDisabled icon="finger-print" label={t('schedules.submit.transfer')} />
      ) : (
        <Button isDisabled label={t('common.continue')} />
      )}
    </>
  );
}

/** With `scheduleFields`, a valid amount is scheduled in place of being sent. */
export function QuoteFooter({
  draft,
  payment,
  limits,
  scheduleFields,
  onChangePayment,
  onContinue,
}) {
  const { t } = useTranslation();
  const disabledReason = useMoneyDisabledReason();
  const { amount, typedField, quote, error, refreshQuote } = draft;
  const isExpired = useIsExpired(quote?.deadlineMs);
  const renderDisabled = (reason) => (
    <DisabledAction isScheduled={Boolean(scheduleFields)} reason={reason} />
  );

  if (disabledReason) return renderDisabled(disabledReason);
  if (amount.errorMessage || error?.params.field === typedField) {
    return renderDisabled(t('send.quote.correctAmount'));
  }
  if (error) {
    return (
      <>
        <Notice tone="negative" message={getErrorMessage(t, error)} />
        <Button icon="refresh" label={t('common.retry')} onPress={refreshQuote} />
      </>
    );
  }
  if (!amount.value) return renderDisabled(t('send.quote.enterAmount', limits));
  if (!quote) return renderDisabled(t('send.quote.loading'));
  if (scheduleFields) return <ScheduleButton fields={scheduleFields} />;

  const restriction = findQuoteRestriction(quote, payment);
  if (restriction) {
    return (
      <DisabledAction>
        <RestrictionHint restriction={restriction} onChangePayment={onChangePayment} />
      </DisabledAction>
    );
  }
  if (isExpired) {
    return (
      <>
        <FooterHint icon="time" color="warning" message={t('errors.quote_expired')} />
        <Button icon="refresh" label={t('send.quote.refresh')} onPress={refreshQuote} />
      </>
    );
  }
  return (
    <>
      <QuoteCountdown quote={quote} />
      <Button label={t('common.continue')} onPress={onContinue} />
    </>
  );
}
