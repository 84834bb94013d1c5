import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { SearchField } from '../../components/forms/SearchField';
import { useGetConfigQuery } from '../../services/configApi';
import { ContactCard } from './ContactCard';
import { Faq } from './Faq';
import { FaqSkeleton } from './FaqCard';

const MAXIMUM_SEARCH_LENGTH = 200;

// A deep link could otherwise put any text, such as a false phone number, in the contact card.
const parseReference = (text) => (/^BOAB(-[A-Z\d]{4}){2}$/.test(text) ? text : null);

export function SupportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const configQuery = useGetConfigQuery();
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();
  const contactCard = <ContactCard reference={parseReference(route.params?.reference)} />;

  return (
    <Screen
      title={t('common.support')}
      refreshQuery={configQuery}
      headerAction={
        <IconButton
          icon="information-circle-outline"
          label={t('support.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      }
    >
      <SearchField
        label={t('support.search.label')}
        value={inputText}
        onChangeText={setInputText}
        maxLength={MAXIMUM_SEARCH_LENGTH}
      />
      {/* Search results come first, where the keyboard does not cover them. */}
      {searchText ? null : contactCard}
      <QueryState isInline query={configQuery} skeleton={<FaqSkeleton />}>
        {(config) => <Faq config={config} searchText={searchText} />}
      </QueryState>
      {searchText ? contactCard : null}
    </Screen>
  );
}
