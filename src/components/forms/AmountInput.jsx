import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFittedFont } from '../../hooks/useFittedFont';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { editAmountText } from '../../utils/editAmountText';
import { CurrencyPill } from './CurrencyPill';
import { FieldMessage } from './FieldMessage';
import { Input } from './Input';
import { TABULAR_FIGURES, Text } from '../text/Text';

const FONT_SIZE = 34;
const MAXIMUM_TEXT_LENGTH = 40;

/**
 * A large amount field for use inside a Card. `amount` comes from useAmountField. `errorMessage`
 * reports a broken rule, such as a limit; a parse error takes precedence over it.
 */
export function AmountInput({
  amount,
  label,
  hint,
  errorMessage,
  trailing = <CurrencyPill currency={amount.currency} />,
  onChangeText,
  ...inputProps
}) {
  const { language } = useTranslation().i18n;
  const { currency, decimals } = amount;
  const { ref, value: text, onChange, onBlur } = amount.field;
  const { fontSize, lineHeight, onLayout } = useFittedFont(text || '0', FONT_SIZE);
  // Beside `trailing`, a long amount would shrink below the size of large body text.
  const isLargeText = useIsLargeText();

  function handleChangeText(newText) {
    const editedText = editAmountText(text, newText, { language, currency, decimals });
    onChange(editedText);
    onChangeText?.(editedText);
  }

  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="caption" color="textSecondary" className="max-w-full">
          {label}
        </Text>
        {isLargeText ? trailing : null}
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1" onLayout={onLayout}>
          <Input
            ref={ref}
            aria-label={label}
            value={text}
            onChangeText={handleChangeText}
            onBlur={onBlur}
            inputMode="decimal"
            autoComplete="off"
            maxLength={MAXIMUM_TEXT_LENGTH}
            placeholder="0"
            allowFontScaling={false}
            className="min-h-11 w-full p-0 font-bold tracking-[-0.8px]"
            style={{ fontSize, height: lineHeight, ...TABULAR_FIGURES }}
            {...inputProps}
          />
        </View>
        {isLargeText ? null : trailing}
      </View>
      <FieldMessage errorMessage={amount.errorMessage ?? errorMessage} hint={hint} />
    </View>
  );
}
