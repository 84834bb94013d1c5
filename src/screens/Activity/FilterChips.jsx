import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/buttons/Chip';
import { ACTIVITY_FILTERS } from './activityFilters';

export function FilterChips({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5">
      <View
        role="radiogroup"
        aria-label={t('activity.filterLabel')}
        className="flex-row gap-2 px-5"
      >
        {Object.keys(ACTIVITY_FILTERS).map((filter) => (
          <Chip
            key={filter}
            label={t(`activity.filters.${filter}.label`)}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
