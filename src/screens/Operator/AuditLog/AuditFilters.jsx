import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '../../../components/buttons/ChipGroup';
import { IconButton } from '../../../components/buttons/IconButton';
import { SegmentedControl } from '../../../components/buttons/SegmentedControl';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { toCalendarDate } from '../../../utils/calendarDate';
import { DateButton } from '../DateButton';

const ALL = 'all';
const TOPICS = [
  ALL,
  'kyc',
  'transfer',
  'case',
  'account',
  'deposit',
  'report',
  'otc',
  'price',
  'interest',
];

/** `filter` has the `topic`, `operatorId` and `date` of the request, each undefined if it is off. */
export function AuditFilters({ filter, onChange }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const operator = useCurrentUser();
  const { topic = ALL, operatorId = ALL, date } = filter;
  const setFilter = (name, value) =>
    onChange({ ...filter, [name]: value === ALL ? undefined : value });

  return (
    <>
      <ChipGroup
        isScrollable
        label={t('operator.audit.filters.topic')}
        options={TOPICS.map((value) => ({ value, label: t(`operator.audit.topics.${value}`) }))}
        value={topic}
        onSelect={(value) => setFilter('topic', value)}
      />
      <SegmentedControl
        label={t('operator.audit.filters.operator')}
        options={[
          { value: ALL, label: t('operator.audit.filters.everyone') },
          { value: operator.id, label: t('operator.audit.filters.me') },
        ]}
        value={operatorId}
        onChange={(value) => setFilter('operatorId', value)}
      />
      <View className="flex-row items-center gap-2">
        <DateButton
          label={date ? formatRelativeDate(date) : t('operator.audit.filters.anyDate')}
          value={date ?? toCalendarDate(new Date())}
          onChange={(value) => setFilter('date', value)}
        />
        {date ? (
          <IconButton
            icon="close"
            label={t('operator.audit.filters.clearDate')}
            onPress={() => setFilter('date', ALL)}
          />
        ) : null}
      </View>
    </>
  );
}
