import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { OptionRow } from '../../../components/rows/OptionRow';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { AUD_DECIMALS } from '../../../constants/currencies';
import { useGetPricesQuery } from '../../../services/pricesApi';
import { usePaymentOptions } from './usePaymentOptions';

/** Shows `paymentMethod`, and its sheet while `isPicking`. Other props go to usePaymentOptions. */
export function PaymentRow({ paymentMethod, isPicking, onPickingChange, onChange, ...amounts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = usePaymentOptions(amounts);
  // Refreshes the price cache, from which the sheet estimates each sale.
  useGetPricesQuery(undefined, { skip: !isPicking });

  const { sendAud, balances } = amounts;
  const { title, description, leading } = options.find(({ value }) => value === paymentMethod);
  const shortfallAud = new Big(sendAud || 0).minus(balances.AUD);

  function openTopUp() {
    onPickingChange(false);
    navigation.navigate('FundWallet', {
      amountAud: shortfallAud.toFixed(AUD_DECIMALS),
      returnTo: 'SendQuote',
    });
  }

  return (
    <>
      <OptionRow
        leading={leading}
        title={title}
        subtitle={description}
        onPress={() => onPickingChange(true)}
      />
      <OptionSheet
        isVisible={isPicking}
        title={sendAud ? t('send.payment.amountTitle', { sendAud }) : t('send.payment.title')}
        options={options}
        value={paymentMethod}
        onChange={onChange}
        onClose={() => onPickingChange(false)}
      >
        {shortfallAud.gt(0) ? (
          <Button variant="muted" icon="add" label={t('send.quote.topUp')} onPress={openTopUp} />
        ) : null}
      </OptionSheet>
    </>
  );
}
