import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { FooterHint } from '../../../components/forms/FooterHint';
import { Notice } from '../../../components/feedback/Notice';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { findQuoteRestriction } from '../findQuoteRestriction';
import { QuoteCountdown } from '../QuoteCountdown';
import { RequoteNotice } from './RequoteNotice';
import { RestrictionHint } from '../RestrictionHint';
import { useQuoteConfirmation } from './useQuoteConfirmation';

export function ConfirmFooter({ quoteQuery, paymentMethod, paymentReference, balances }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: quote, isError, isFetching, error, refetch } = quoteQuery;
  const { confirmQuote, isExpired, isSubmitting, disabledReason, requote, submitError } =
    useQuoteConfirmation(quoteQuery, {
      paymentMethod: paymentMethod === 'card' ? 'card' : undefined,
      paymentReference,
    });
  // During a submission, the balance can already include the debit of this transfer.
  const restriction = isSubmitting
    ? null
    : findQuoteRestriction(quote, { paymentMethod, balances });

  if (disabledReason || restriction) {
    return (
      <>
        {disabledReason ? (
          <FooterHint message={disabledReason} />
        ) : (
          <RestrictionHint restriction={restriction} onChangePayment={navigation.goBack} />
        )}
        <Button isDisabled icon="finger-print" label={t('common.confirm')} />
      </>
    );
  }

  if (isError) {
    return (
      <>
        <Notice
          tone="negative"
          title={t('send.confirm.requote.failed')}
          message={getErrorMessage(t, error)}
        />
        <Button icon="refresh" label={t('common.retry')} onPress={refetch} />
      </>
    );
  }

  return (
    <>
      {submitError ? <Notice tone="negative" message={getErrorMessage(t, submitError)} /> : null}
      {requote && !submitError && !isExpired ? (
        <RequoteNotice requote={requote} quote={quote} />
      ) : null}
      {isExpired ? (
        <FooterHint message={isSubmitting || isFetching ? null : t('send.confirm.holdEnded')} />
      ) : (
        <QuoteCountdown quote={quote} />
      )}
      <Button
        icon="finger-print"
        label={t('common.confirm')}
        isLoading={isSubmitting || isFetching}
        onPress={confirmQuote}
      />
    </>
  );
}
