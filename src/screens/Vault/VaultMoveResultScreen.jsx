import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ResultHeader } from '../../components/layout/ResultHeader';
import { Screen } from '../../components/layout/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { VaultMoveSummary } from './VaultMoveSummary';

export function VaultMoveResultScreen({ navigation, route }) {
  const { move, isZeroRate } = route.params;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  return (
    <Screen
      variant="result"
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ResultHeader
        badges={[move.asset]}
        title={t(`vault.${move.type}.resultTitle`)}
        amount={formatAmount(move.amount, move.asset)}
        message={t(`vault.${move.type}.resultMessage`, {
          context: isZeroRate ? 'zeroRate' : undefined,
        })}
      />
      <VaultMoveSummary move={move} />
    </Screen>
  );
}
