import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { useShortfall } from './useShortfall';

/** Names what the wallet lacks to accept the quote, and offers a top-up if that is AUD. */
export function ShortfallNotice({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const shortfall = useShortfall(request);
  if (!shortfall) return null;

  const { currency, amount } = shortfall;
  const openFunding = () =>
    navigation.navigate('FundWallet', { amountAud: amount, returnTo: 'OtcDetail' });
  return (
    <Notice
      message={t(`otc.detail.shortfall.${request.side}`, {
        amount: formatAmount(amount, currency),
      })}
      onPress={currency === 'AUD' ? openFunding : undefined}
    />
  );
}
