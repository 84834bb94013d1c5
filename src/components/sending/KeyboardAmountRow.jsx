import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTransferFormatters } from '../../hooks/useTransferFormatters';
import { getFirstName } from '../../utils/names';
import { QuoteRow } from './QuoteRow';

/** Repeats the quoted amount in the footer while the keyboard can cover its field. */
export function KeyboardAmountRow({ draft: { typedField, quote }, recipient }) {
  const { t } = useTranslation();
  const { formatAud, formatPayout } = useTransferFormatters();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // With large text, another footer row would leave no room for the focused field.
  const isLargeText = useIsLargeText();
  if (!isKeyboardVisible || isLargeText) return null;

  return (
    <View className="rounded-2xl bg-positiveBackground px-5">
      {typedField === 'sendAud' ? (
        <QuoteRow
          label={t('send.labels.recipientGets', { name: getFirstName(recipient.name) })}
          value={quote && formatPayout(quote)}
        />
      ) : (
        <QuoteRow label={t('send.labels.youSend')} value={quote && formatAud(quote.sendAud)} />
      )}
    </View>
  );
}
