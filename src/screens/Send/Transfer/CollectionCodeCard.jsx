import { useTranslation } from 'react-i18next';
import { AmountText } from '../../../components/text/AmountText';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { DarkCard } from '../../../components/layout/DarkCard';
import { Text } from '../../../components/text/Text';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useTransferFormatters } from '../../../hooks/useTransferFormatters';
import { groupDigits } from '../../../utils/groupDigits';
import { getFirstName } from '../../../utils/names';
import { getPhase } from '../transferStatus';

/** Renders only for a cash pickup that has its code and is waiting to be collected. */
export function CollectionCodeCard({ transfer }) {
  const { t } = useTranslation();
  const { shareText } = useDeviceServices();
  const { formatPayout } = useTransferFormatters();
  const copyText = useCopyText();
  const { collectionCode: code, agentNetwork, recipient } = transfer;
  if (!code || getPhase(transfer) !== 'inProgress') return null;

  const shareCode = () =>
    shareText(
      t('send.collection.shareMessage', {
        amount: formatPayout(transfer),
        code,
        agentNetwork,
        context: agentNetwork ? 'located' : undefined,
      }),
    );

  return (
    <DarkCard className="gap-1">
      <Text variant="caption" color="textSecondary" className="text-center">
        {t('send.collection.title')}
      </Text>
      <AmountText isCentered isNumeric color="primary" text={groupDigits(code)} />
      <Text variant="row" className="text-center">
        {t(agentNetwork ? 'send.collection.location' : 'send.collection.locationUnknown', {
          agentNetwork,
        })}
      </Text>
      <Text variant="caption" color="textSecondary" className="mb-3 text-center">
        {t('send.collection.message', { name: getFirstName(recipient.name) })}
      </Text>
      <ButtonRow>
        <Button
          isCompact
          variant="outline"
          icon="copy-outline"
          label={t('send.collection.copy')}
          onPress={() => copyText(code)}
        />
        <Button
          isCompact
          variant="outline"
          icon="share-outline"
          label={t('send.collection.share')}
          onPress={shareCode}
        />
      </ButtonRow>
    </DarkCard>
  );
}
