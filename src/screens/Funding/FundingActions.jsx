import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { FooterHint } from '../../components/forms/FooterHint';
import { selectIsOnline } from '../../features/networkSlice';
import { useSubmit } from '../../hooks/useSubmit';
import { useCancelFundingMutation } from '../../services/fundingsApi';
import { useOpenCheckout } from '../../hooks/useOpenCheckout';
import { isPayable } from '../../utils/describeFunding';

const CANCELLABLE_STAGES = ['preparing', 'awaiting_payment'];

function CheckoutActions({ funding: { id, stage, checkoutUrl } }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const openCheckout = useOpenCheckout();
  const [cancelFunding] = useCancelFundingMutation();
  const { submit, isSubmitting, errorMessage } = useSubmit();

  return (
    <>
      <Notice tone="negative" message={errorMessage} />
      <FooterHint message={isOnline ? null : t('common.offline')} />
      {isPayable({ stage }) ? (
        <Button
          icon="open-outline"
          label={t('funding.pending.action')}
          isDisabled={!isOnline || isSubmitting}
          onPress={() => openCheckout(checkoutUrl)}
        />
      ) : null}
      {CANCELLABLE_STAGES.includes(stage) ? (
        <Button
          variant="secondary"
          label={t('funding.pending.cancel')}
          isDisabled={!isOnline}
          isLoading={isSubmitting}
          onPress={() => submit(() => cancelFunding(id))}
        />
      ) : null}
    </>
  );
}

/**
 * Pays or cancels a pending top-up, or starts another for the amount of a settled one. A transfer's
 * payment is managed from the transfer.
 */
export function FundingActions({ funding, returnTo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, stage, amountAud, reference, transferId } = funding;

  if (transferId) {
    return (
      <Button
        label={t('funding.detail.viewTransfer')}
        onPress={() => navigation.navigate('TransferDetail', { transferId })}
      />
    );
  }
  if (status !== 'pending') {
    return (
      <Button
        label={t(`funding.${status}.action`)}
        onPress={() => navigation.replace('FundWallet', { amountAud, returnTo })}
      />
    );
  }
  if (isPayable(funding) || CANCELLABLE_STAGES.includes(stage)) {
    return <CheckoutActions funding={funding} />;
  }
  return (
    <Button
      variant="secondary"
      icon="headset-outline"
      label={t('funding.pending.support')}
      onPress={() => navigation.navigate('Support', { reference })}
    />
  );
}
