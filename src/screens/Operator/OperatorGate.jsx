import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Renders `children` for an operator. A customer gets a refusal, and `children` never mount. */
export function OperatorGate({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  if (role === 'operator') return children;

  return (
    <Screen
      footer={
        <Button
          label={t('operator.refusal.action')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      }
    >
      <EmptyState
        tone="warning"
        icon="lock-closed"
        title={t('operator.refusal.title')}
        message={t('errors.operator_required')}
      />
    </Screen>
  );
}
