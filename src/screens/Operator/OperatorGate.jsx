import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { selectIsConsoleLocked } from '../../features/consoleLockSlice';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ConsoleLock } from './ConsoleLock';

/** Renders `children` for an operator with console access. For anyone else they are not mounted. */
export function OperatorGate({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, isFrozen } = useCurrentUser();
  const isLocked = useSelector(selectIsConsoleLocked);
  const isOperator = role === 'operator';
  if (isOperator && !isFrozen) return isLocked ? <ConsoleLock /> : children;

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
        illustration="security"
        title={t(isOperator ? 'home.frozen.title' : 'operator.refusal.title')}
        message={t(isOperator ? 'errors.operator_frozen' : 'errors.operator_required')}
      />
    </Screen>
  );
}
