import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/buttons/ChipRow';
import { ACTIVITY_FILTERS } from './activityFilters';

export function FilterChips({ value, onChange }) {
  const { t } = useTranslation();
  const options = Object.keys(ACTIVITY_FILTERS).map((filter) => ({
    value: filter,
    label: t(`activity.filters.${filter}.label`),
  }));
  return (
    <ChipRow
      label={t('activity.filterLabel')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
