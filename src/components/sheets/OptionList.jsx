import { View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Icon } from '../graphics/Icon';
import { ListRow } from '../rows/ListRow';

/** The radio rows of a sheet. Each option is `{ value, label, description?, leading?, isDisabled? }`. */
export function OptionList({ label, options, value, onSelect }) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View role="radiogroup" aria-label={label} className={isNarrowScreen ? '-mx-3' : '-mx-4'}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          disabled={option.isDisabled}
          leading={option.leading}
          title={option.label}
          titleColor={option.isDisabled ? 'textSecondary' : undefined}
          subtitle={option.description}
          trailing={
            option.value === value ? (
              <Icon
                name="checkmark-circle"
                size={24}
                color={option.isDisabled ? 'textSecondary' : 'positive'}
              />
            ) : (
              <Icon
                name="ellipse-outline"
                size={24}
                color={option.isDisabled ? 'border' : 'textSecondary'}
              />
            )
          }
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}
