import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { ListScreen } from '../../../components/layout/ListScreen';
import { ListRow } from '../../../components/rows/ListRow';
import { TONES } from '../../../components/tones';
import { useFormatters } from '../../../hooks/useFormatters';
import { useListCustomerCasesInfiniteQuery } from '../../../services/helpApi';
import { CASE_ICONS, STATUS_TONES } from './caseAppearance';

function CaseRow({ helpCase: { id, number, type, status, subject, createdAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortTimestamp } = useFormatters();
  const tone = STATUS_TONES[status] ?? 'neutral';

  return (
    <ListRow
      hasChevron
      leading={<IconCircle icon={CASE_ICONS[type]} tone={tone} />}
      title={t(`help.titles.${subject?.resourceType ?? type}`, { context: type })}
      subtitle={`${number} · ${formatShortTimestamp(createdAt)}`}
      isSubtitleAmount
      valueCaption={t(`help.statuses.${status}`)}
      valueCaptionColor={TONES[tone].color}
      onPress={() => navigation.navigate('CaseDetail', { caseId: id })}
    />
  );
}

const renderCase = (helpCase) => <CaseRow helpCase={helpCase} />;

export function CasesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListCustomerCasesInfiniteQuery({});

  return (
    <ListScreen
      title={t('help.cases.title')}
      query={query}
      renderItem={renderCase}
      emptyState={
        <EmptyState
          illustration="messages"
          title={t('help.cases.emptyTitle')}
          message={t('help.cases.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('help.form.complaint.title')}
            onPress={() => navigation.navigate('Complaint')}
          />
        </EmptyState>
      }
    />
  );
}
