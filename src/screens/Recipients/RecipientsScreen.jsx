import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { SearchField } from '../../components/SearchField';
import { useGetRecipientsQuery } from '../../services/recipientsApi';
import { filterRecipients } from './filterRecipients';
import { RecipientRow } from './RecipientRow';

export function RecipientsScreen({ navigation, route }) {
  const isPicking = route.params?.isPicking;
  const { t } = useTranslation();
  const query = useGetRecipientsQuery();
  const [searchText, setSearchText] = useState('');
  const recipients = query.currentData;
  const hasRecipients = recipients?.length > 0;
  const matches = useMemo(
    () => filterRecipients(t, recipients ?? [], searchText),
    [t, recipients, searchText],
  );
  const renderRecipient = useCallback(
    (recipient) => <RecipientRow recipient={recipient} isPicking={isPicking} />,
    [isPicking],
  );

  const openPayeeLookup = () => navigation.navigate('PayeeLookup');

  function addRecipient() {
    setSearchText('');
    navigation.navigate('RecipientForm');
  }

  const header = (
    <>
      <SearchField
        label={t('recipients.list.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Card padding="listRows">
        <ListRow
          hasChevron
          leading={<IconCircle tone="positive" icon="at" />}
          title={t('recipients.list.payee')}
          subtitle={t('recipients.list.payeeHint')}
          onPress={openPayeeLookup}
        />
      </Card>
    </>
  );

  const emptyState = hasRecipients ? (
    <EmptyState
      icon="search"
      title={t('recipients.list.noMatchTitle')}
      message={t('recipients.list.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon="person-add"
      badges={['KE', 'SN', 'GH']}
      title={t('recipients.list.emptyTitle')}
      message={t('recipients.list.emptyMessage')}
    >
      <Button
        isCompact
        variant="link"
        icon="at"
        label={t('recipients.list.payee')}
        onPress={openPayeeLookup}
      />
    </EmptyState>
  );

  return (
    <ListScreen
      title={t('recipients.list.title')}
      headerAction={
        <IconButton icon="add" label={t('recipients.form.newTitle')} onPress={addRecipient} />
      }
      query={query}
      items={matches}
      renderItem={renderRecipient}
      header={hasRecipients ? header : null}
      emptyState={emptyState}
      footer={<Button label={t('recipients.list.add')} onPress={addRecipient} />}
    />
  );
}
