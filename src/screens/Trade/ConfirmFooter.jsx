import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Countdown } from '../../components/Countdown';
import { FooterHint } from '../../components/FooterHint';

/** `shortfallAud`, when set, adds a top-up that returns to the ticket. */
export function ConfirmFooter({ tradeQuote, disabledReason, shortfallAud, isLoading, onConfirm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      {disabledReason ? (
        <FooterHint message={disabledReason} />
      ) : (
        <Countdown
          label={t('trade.priceHeld')}
          deadlineMs={tradeQuote.deadlineMs}
          totalSeconds={tradeQuote.expiresInSeconds}
        />
      )}
      <ButtonRow>
        {shortfallAud ? (
          <Button
            variant="contrast"
            label={t('common.fundWallet')}
            onPress={() =>
              navigation.navigate('FundWallet', {
                amountAud: shortfallAud,
                returnTo: 'TradeTicket',
              })
            }
          />
        ) : null}
        <Button
          label={t('common.confirm')}
          isDisabled={Boolean(disabledReason)}
          isLoading={isLoading && !disabledReason}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
}
