import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { OptionRow } from '../../../components/rows/OptionRow';
import { Text } from '../../../components/text/Text';
import { useGetSecondFactorQuery } from '../../../services/securityApi';

const LOW_RECOVERY_CODE_COUNT = 3;

/** The View stops the EmptyState from growing, so that the card follows it. */
function Status({ name }) {
  const { t } = useTranslation();
  return (
    <View>
      <EmptyState
        illustration="security"
        title={t(`security.twoStep.${name}Title`)}
        message={t(`security.twoStep.${name}Message`)}
      />
    </View>
  );
}

function EnabledContent({ isRequired, recoveryCodeCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Status name="on" />
      <Card padding="listRows">
        <OptionRow
          icon="key-outline"
          title={t('security.recoveryCodes.title')}
          subtitle={t('security.recoveryCodes.count', { count: recoveryCodeCount })}
          subtitleColor={recoveryCodeCount <= LOW_RECOVERY_CODE_COUNT ? 'warning' : undefined}
          onPress={() => navigation.navigate('RecoveryCodes')}
        />
        <OptionRow
          icon="phone-portrait-outline"
          title={t('security.twoStep.replace')}
          subtitle={t('security.twoStep.replaceHint')}
          onPress={() => navigation.navigate('TwoStepSetup')}
        />
        {isRequired ? null : (
          <OptionRow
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
      <Status name="off" />
      <Card padding="listRows">
        <OptionRow
          icon="phone-portrait-outline"
          title={t('security.twoStep.appTitle')}
          subtitle={t('security.twoStep.appMessage')}
          hasChevron={false}
        />
        <OptionRow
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
