import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FooterHint } from '../../components/forms/FooterHint';
import { TextButton } from '../../components/buttons/TextButton';
import { getErrorMessage } from '../../utils/getErrorMessage';

/** Explains a result of findQuoteRestriction, and offers another way to pay for a shortfall. */
export function RestrictionHint({ restriction, onChangePayment }) {
  const { t } = useTranslation();

  const hint = (
    <FooterHint icon="alert-circle" color="negative" message={getErrorMessage(t, restriction)} />
  );
  if (restriction.code !== 'insufficient_balance') return hint;

  return (
    <View className="-my-2.5 flex-row flex-wrap items-center justify-center gap-x-3">
      {hint}
      <TextButton label={t('send.payment.change')} onPress={onChangePayment} />
    </View>
  );
}
