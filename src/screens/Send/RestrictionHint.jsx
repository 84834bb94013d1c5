import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FooterHint } from '../../components/forms/FooterHint';
import { TextButton } from '../../components/buttons/TextButton';
import { getErrorMessage } from '../../utils/getErrorMessage';

/** Explains a result of findQuoteRestriction, and offers a top-up that covers any shortfall. */
export function RestrictionHint({ restriction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amountAud = restriction.shortfallAud;

  const hint = (
    <FooterHint icon="alert-circle" color="negative" message={getErrorMessage(t, restriction)} />
  );
  if (!amountAud) return hint;

  return (
    <View className="-my-2.5 flex-row flex-wrap items-center justify-center gap-x-3">
      {hint}
      <TextButton
        label={t('send.quote.topUp')}
        onPress={() => navigation.navigate('FundWallet', { amountAud, returnTo: 'SendQuote' })}
      />
    </View>
  );
}
