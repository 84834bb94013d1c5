import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { IconCircle } from '../../components/graphics/IconCircle';
import { ListRow } from '../../components/rows/ListRow';
import { SectionHeader } from '../../components/layout/SectionHeader';

function TermRow({ name, icon, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconCircle icon={icon} />}
      title={t(`account.terms.${name}.title`)}
      subtitle={t(`account.terms.${name}.message`)}
      {...rowProps}
    />
  );
}

export function ClosureTerms() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('account.terms.title')} />
      <Card padding="listRows">
        <TermRow name="records" icon="archive-outline" />
        <TermRow name="sessions" icon="log-out-outline" />
        <TermRow
          hasChevron
          name="statements"
          icon="document-text-outline"
          onPress={() => navigation.navigate('Statements')}
        />
      </Card>
    </>
  );
}
