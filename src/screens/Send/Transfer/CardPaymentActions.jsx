import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/buttons/Button';
import { FooterHint } from '../../../components/forms/FooterHint';
import { selectIsOnline } from '../../../features/networkSlice';
import { useOpenCheckout } from '../../../hooks/useOpenCheckout';
import { isPayable } from '../../../utils/describeFunding';
import { CancelTransferButton } from './CancelTransferButton';

/** Pays or cancels a transfer that waits for its card payment. */
export function CardPaymentActions({ transfer }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const openCheckout = useOpenCheckout();
  const { checkoutUrl, funding, isCancellable } = transfer;

  return (
    <>
      <FooterHint message={isOnline ? null : t('common.offline')} />
      {checkoutUrl && (!funding || isPayable(funding)) ? (
        <Button
          icon="open-outline"
          label={t('funding.pending.action')}
          isDisabled={!isOnline}
          onPress={() => openCheckout(checkoutUrl)}
        />
      ) : null}
      {isCancellable ? <CancelTransferButton transfer={transfer} /> : null}
    </>
  );
}
