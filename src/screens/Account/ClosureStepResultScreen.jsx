import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ResultHeader } from '../../components/layout/ResultHeader';
import { Screen } from '../../components/layout/Screen';

/** Sits directly above Close account, so Back returns to the remaining steps. */
export function ClosureStepResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { action } = route.params;

  return (
    <Screen
      variant="result"
      footer={<Button label={t('common.continue')} onPress={navigation.goBack} />}
    >
      <ResultHeader
        title={t(`account.actions.${action}.resultTitle`)}
        message={t(`account.actions.${action}.resultMessage`)}
      />
    </Screen>
  );
}
