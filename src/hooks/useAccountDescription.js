import { useTranslation } from 'react-i18next';
import { useIsLargeText } from './useIsLargeText';
import { useIsNarrowScreen } from './useIsNarrowScreen';

const MAXIMUM_NUMBER_LENGTH = 20;

/** A RIB is wider than a row. The confirmation shows it in full. */
function abbreviateNumber(number) {
  return number.length > MAXIMUM_NUMBER_LENGTH ? `•••• ${number.slice(-4)}` : number;
}

/** Returns the subtitle of a recipient's row, such as "M-Pesa · +254 712 345678" or "@kofi". */
export function useAccountDescription({ handle, method, providerName, formattedAccountNumber }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const separator = useIsNarrowScreen() || isLargeText ? '\n' : ' · ';
  // With large text, a number can be wider than the row, so it must wrap between its groups.
  const space = isLargeText ? ' ' : '\u00A0';
  if (handle) return `@${handle}`;

  const number = abbreviateNumber(formattedAccountNumber).replaceAll(' ', space);
  return (providerName ?? t(`common.payoutMethods.${method}`)) + separator + number;
}
