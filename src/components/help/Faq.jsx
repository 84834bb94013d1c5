import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectCachedConfig } from '../../features/configCacheSlice';
import { Card } from '../layout/Card';
import { EmptyState } from '../feedback/EmptyState';
import { SectionHeader } from '../layout/SectionHeader';
import { FaqCard } from './FaqCard';
import { createFaqEntries, FAQ_TOPICS } from './faqEntries';
import { searchFaq } from './searchFaq';

function SearchResults({ entries, searchText }) {
  const { t } = useTranslation();
  const results = searchFaq(entries, { searchText, stopWords: t('support.search.stopWords') });

  if (results.length > 0) return <FaqCard isFirstExpanded entries={results} />;
  return (
    <Card padding="detailRows">
      <EmptyState
        isCompact
        illustration="search"
        title={t('support.search.emptyTitle')}
        message={t('support.search.emptyMessage')}
      />
    </Card>
  );
}

/** Shows the entries that match `searchText`, or all of them by topic. */
export function Faq({ searchText }) {
  const { t } = useTranslation();
  const config = useSelector(selectCachedConfig);
  const entries = useMemo(() => createFaqEntries(t, config), [config, t]);

  if (searchText) return <SearchResults entries={entries} searchText={searchText} />;
  return FAQ_TOPICS.map((topic) => (
    <Fragment key={topic}>
      <SectionHeader title={t(`support.topics.${topic}`)} />
      <FaqCard entries={entries.filter((entry) => entry.topic === topic)} />
    </Fragment>
  ));
}
