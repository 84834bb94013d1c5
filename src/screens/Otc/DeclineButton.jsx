import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { DecisionSheet } from '../../components/sheets/DecisionSheet';
import { selectIsOnline } from '../../features/networkSlice';
import { useDeclineOtcRequestMutation } from '../../services/otcApi';

/** Declines the quote of a priced request, or withdraws an unpriced one, after a confirmation. */
export function DeclineButton({ request, isDisabled }) {
  const { t } = useTranslation();
  const [declineRequest] = useDeclineOtcRequestMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnline = useSelector(selectIsOnline);
  const textKey = request.quotedPrice ? 'otc.decline' : 'otc.withdraw';

  return (
    <>
      <Button
        variant="secondary"
        label={t(`${textKey}.action`)}
        isDisabled={isDisabled || !isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <DecisionSheet
        isDestructive
        isVisible={isConfirming}
        textKey={textKey}
        cancelLabel={t(`${textKey}.keep`)}
        onSubmit={() => declineRequest(request.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
