import { View } from 'react-native';
import { OptionRow } from '../../../components/rows/OptionRow';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';

/** The rows of a sheet, from edge to edge. Each holds OptionRow's props. */
export function MenuRows({ rows }) {
  return (
    <View className={useIsNarrowScreen() ? '-mx-3' : '-mx-4'}>
      {rows.map((rowProps) => (
        <OptionRow
          key={rowProps.title}

          {...rowProps}
        />
      ))}
    </View>
  );
}
