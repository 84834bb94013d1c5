import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/buttons/IconButton';
import { Screen } from '../../components/layout/Screen';
import { SearchField } from '../../components/forms/SearchField';
import { useGetConfigQuery } from '../../services/configApi';
import { selectCachedConfig } from '../../features/configCacheSlice';
import { selectIsSignedIn } from '../../features/sessionSlice';
import { CaseLinks } from './Cases/CaseLinks';
import { LegalStatements } from './LegalStatements';
import { ContactCard } from '../../components/help/ContactCard';
import { Faq } from '../../components/help/Faq';

const MAXIMUM_SEARCH_LENGTH = 200;

// A deep link could otherwise put any text, such as a false phone number, in the contact card.
const parseReference = (text) => (/^BOAB(-[A-Z\d]{4}){2}$/.test(text) ? text : null);

export function SupportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const configQuery = useGetConfigQuery();
  const config = useSelector(selectCachedConfig);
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
      {isSignedIn && !searchText ? <CaseLinks /> : null}
      <Faq searchText={searchText} />
      {searchText ? contactCard : null}
      {config && !searchText ? <LegalStatements legal={config.legal} /> : null}
    </Screen>
  );
}
