import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Notice } from '../../../components/feedback/Notice';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { DarkCard } from '../../../components/layout/DarkCard';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/text/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';

/** The last step of a flow, and the only time that `codes` are shown. */
export function RecoveryCodeList({ heading, codes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareText } = useDeviceServices();
  const isNarrowScreen = useIsNarrowScreen();
  const copyText = useCopyText();
  const text = [t('security.recoveryCodes.exportTitle'), ...codes].join('\n');
  useAnnouncement(heading);

  function leaveScreen() {
    const { name, params } = navigation.getState().routes.at(-2);
    navigation.popTo(name, params);
  }

  return (
    <Screen
      title={t('security.recoveryCodes.title')}
      footer={<Button label={t('security.recoveryCodes.done')} onPress={leaveScreen} />}
    >
      <View className="items-center gap-2 pb-1">
        <IconCircle tone="positive" icon="shield-checkmark" size={64} />
        <Text role="heading" variant="heading" className="text-center">
          {heading}
        </Text>
        <Text color="textSecondary" className="text-center">
          {t('security.recoveryCodes.saveMessage')}
        </Text>
      </View>
      <DarkCard>
        <View className="flex-row flex-wrap justify-center">
          {codes.map((code) => (
            <Text
              key={code}
              selectable
              isNumeric
              variant={isNarrowScreen ? 'caption' : 'row'}
              weight="semibold"
              className="min-w-[49.9%] px-1 py-1.5 text-center"
            >
              {code}
            </Text>
          ))}
        </View>
      </DarkCard>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon="copy-outline"
          label={t('security.recoveryCodes.copy')}
          onPress={() => copyText(text)}
        />
        <Button
          isCompact
          variant="secondary"
          icon="share-outline"
          label={t('security.recoveryCodes.share')}
          onPress={() => shareText(text)}
        />
      </ButtonRow>
      <Notice message={t('security.recoveryCodes.shownOnce')} />
      <DiscardGuard isDirty textKey="security.recoveryCodes.leave" />
    </Screen>
  );
}
