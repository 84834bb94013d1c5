import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { SupportButton } from '../../components/buttons/SupportButton';

/** The frame of a move's or a payment's detail. It renders `children(record)` once `query` loads. */
export function VaultRecordScreen({ title, query, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const footer = query.currentData ? (
    <Button
      variant="secondary"
      label={t('vault.details.viewVault')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Vault' })}
    />
  ) : null;

  return (
    <Screen title={title} headerAction={<SupportButton />} footer={footer}>
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {children}
      </QueryState>
    </Screen>
  );
}
