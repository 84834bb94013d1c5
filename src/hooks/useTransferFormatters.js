import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

// With this many, the rate multiplies out to the largest payout.
const RATE_SIGNIFICANT_DIGITS = 10;

/** Extends useFormatters with the text that quotes, transfers and receipts share. */
export function useTransferFormatters() {
  const { t } = useTranslation();
  const formatters = useFormatters();

  function formatRate({ rate, payoutCurrency }) {
    const displayedRate = new Big(rate).prec(RATE_SIGNIFICANT_DIGITS, Big.roundDown);
    return `1 AUD = ${formatters.formatNumber(displayedRate)}\u00A0${payoutCurrency}`;
  }

  function formatPayout({ receiveAmount, payoutCurrency }, options) {
    return formatters.formatAmount(receiveAmount, payoutCurrency, options);
  }

  function formatCounterparty({ sender, recipient, isWithdrawal }) {
    if (isWithdrawal) return t('withdrawals.caption', { name: recipient.name });
    if (sender) return t('send.detail.from', { name: sender.name });
    return t('send.detail.to', { name: recipient.name });
  }

  /** Returns the `label` and `value` that identify the account of a recipient or another user. */
  function getAccountRow({ handle, method, providerName, formattedAccountNumber }) {
    if (handle) return { label: t('send.boabWallet'), value: `@${handle}` };
    const label = providerName ?? t(`common.payoutMethods.${method}`);
    return { label, value: formattedAccountNumber };
  }

  return { ...formatters, formatRate, formatPayout, formatCounterparty, getAccountRow };
}
