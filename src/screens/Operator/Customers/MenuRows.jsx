import { View } from 'react-native';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { ListRow } from '../../../components/rows/ListRow';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';

/** The rows of a sheet, from edge to edge. Each has an `icon`, its `tone` and ListRow's props. */
export function MenuRows({ rows }) {
  return (
    <View className={useIsNarrowScreen() ? '-mx-3' : '-mx-4'}>
      {rows.map(({ icon, tone, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          hasChevron
          leading={<IconCircle icon={icon} tone={tone} />}
          {...rowProps}
        />
      ))}
    </View>
  );
}
