import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FooterHint } from '../../components/forms/FooterHint';
import { useMoneyDisabledReason } from '../../hooks/useMoneyAction';
import { useOpenCheckout } from './useOpenCheckout';

/** Reopens the checkout of a pending funding, or starts another for the amount of a settled one. */
export function FundingActions({ funding: { status, amountAud, checkoutUrl }, returnTo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCheckout = useOpenCheckout();
  const disabledReason = useMoneyDisabledReason();

  if (status !== 'pending') {
    return (
      <Button
        label={t(`funding.${status}.action`)}
        onPress={() => navigation.replace('FundWallet', { amountAud, returnTo })}
      />
    );
  }

  const blockingReason = disabledReason ?? (checkoutUrl ? null : t('funding.pending.preparing'));
  return (
    <>
      <FooterHint message={blockingReason} />
      <Button
        icon="open-outline"
        label={t('funding.pending.action')}
        isDisabled={blockingReason !== null}
        onPress={() => openCheckout(checkoutUrl)}
      />
    </>
  );
}
