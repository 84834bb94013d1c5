import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FooterHint } from '../../components/FooterHint';
import { TextButton } from '../../components/TextButton';
import { AUD_DECIMALS } from '../../constants/currencies';
import { getErrorMessage } from '../../utils/getErrorMessage';

/** Explains a result of findQuoteRestriction, and offers a top-up that covers any shortfall. */
export function RestrictionHint({ restriction, config }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shortfallAud } = restriction;
  const { minimumAud } = config.fundings;

  const hint = (
    <FooterHint icon="alert-circle" color="negative" message={getErrorMessage(t, restriction)} />
  );
  if (!shortfallAud) return hint;

  const amountAud = shortfallAud.lt(minimumAud) ? minimumAud : shortfallAud.toFixed(AUD_DECIMALS);
  return (
    <View className="-my-2.5 flex-row flex-wrap items-center justify-center gap-x-3">
      {hint}
      <TextButton
        label={t('send.quote.topUp', { amountAud })}
        onPress={() => navigation.navigate('FundWallet', { amountAud, returnTo: 'SendQuote' })}
      />
    </View>
  );
}
