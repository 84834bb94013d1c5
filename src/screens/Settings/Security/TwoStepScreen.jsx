import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/text/Text';
import { useGetSecondFactorQuery } from '../../../services/securityApi';
import { SettingsRow } from '../SettingsRow';

const LOW_RECOVERY_CODE_COUNT = 3;

function EnabledContent({ isRequired, recoveryCodeCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <View>
        <EmptyState
          illustration="security"
          title={t('security.twoStep.onTitle')}
          message={t('security.twoStep.onMessage')}
        />
      </View>
      <Card padding="listRows">
        <SettingsRow
          icon="key-outline"
          title={t('security.recoveryCodes.title')}
          subtitle={t('security.recoveryCodes.count', { count: recoveryCodeCount })}
          subtitleColor={recoveryCodeCount <= LOW_RECOVERY_CODE_COUNT ? 'warning' : undefined}
          onPress={() => navigation.navigate('RecoveryCodes')}
        />
        <SettingsRow
          icon="phone-portrait-outline"
          title={t('security.twoStep.replace')}
          subtitle={t('security.twoStep.replaceHint')}
          onPress={() => navigation.navigate('TwoStepSetup')}
        />
        {isRequired ? null : (
          <SettingsRow
            icon="power-outline"
            tone="negative"
            title={t('security.turnOff.submit')}
            titleColor="negative"
            onPress={() => navigation.navigate('TwoStepTurnOff')}
          />
        )}
      </Card>
      {isRequired ? (
        <Text variant="caption" color="textSecondary" className="text-center">
          {t('errors.second_factor_mandatory')}
        </Text>
      ) : null}
    </>
  );
}

function DisabledContent() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        illustration="security"
        title={t('security.twoStep.offTitle')}
        message={t('security.twoStep.offMessage')}
      />
      <Card padding="listRows">
        <SettingsRow
          icon="phone-portrait-outline"
          title={t('security.twoStep.appTitle')}
          subtitle={t('security.twoStep.appMessage')}
          hasChevron={false}
        />
        <SettingsRow
          icon="key-outline"
          title={t('security.recoveryCodes.title')}
          subtitle={t('security.twoStep.recoveryMessage')}
          hasChevron={false}
        />
      </Card>
    </>
  );
}

export function TwoStepScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useGetSecondFactorQuery();
  const setUpButton = (
    <Button
      label={t('security.twoStep.setUp')}
      onPress={() => navigation.navigate('TwoStepSetup')}
    />
  );

  return (
    <Screen
      title={t('security.twoStep.title')}
      refreshQuery={query}
      footer={query.data?.isEnabled === false ? setUpButton : null}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(factor) => (factor.isEnabled ? <EnabledContent {...factor} /> : <DisabledContent />)}
      </QueryState>
    </Screen>
  );
}
