import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LinkCard } from '../../components/layout/LinkCard';
import { ListScreen } from '../../components/layout/ListScreen';
import { SearchField } from '../../components/forms/SearchField';
import { useChoiceParams } from '../../hooks/useOpenQuote';
import { useListRecipientsQuery } from '../../services/recipientsApi';
import { filterRecipients } from './filterRecipients';
import { RecipientRow } from './RecipientRow';

const renderRecipient = (recipient) => <RecipientRow recipient={recipient} />;

/** With the param `isPicking`, a choice replaces the destination of the open draft. */
export function RecipientsScreen({ navigation }) {
  const { t } = useTranslation();
  const choiceParams = useChoiceParams();
  const query = useListRecipientsQuery();
  const [searchText, setSearchText] = useState('');
  const recipients = query.currentData;
  const hasRecipients = recipients?.length > 0;
  const matches = useMemo(
    () => filterRecipients(t, recipients ?? [], searchText),
    [t, recipients, searchText],
  );

  const openPayeeLookup = () => navigation.navigate('PayeeLookup', choiceParams);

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
      {/* Search results take its position, where the keyboard does not cover them. */}
      {searchText ? null : (
        <LinkCard
          icon="at"
          title={t('recipients.list.payee')}
          subtitle={t('recipients.list.payeeHint')}
          onPress={openPayeeLookup}
        />
      )}
    </>
  );

  const emptyState = hasRecipients ? (
    <EmptyState
      illustration="search"
      title={t('recipients.list.noMatchTitle')}
      message={t('recipients.list.noMatchMessage')}
    />
  ) : (
    <EmptyState
      illustration="recipients"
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
      query={query}
      items={matches}
      renderItem={renderRecipient}
      header={hasRecipients ? header : null}
      emptyState={emptyState}
      footer={<Button label={t('recipients.list.add')} onPress={addRecipient} />}
    />
  );
}
