import { View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Icon } from '../graphics/Icon';
import { ListRow } from '../rows/ListRow';
import { Sheet } from './Sheet';

/** Offers one of `options`: `{ value, label, description?, leading?, isDisabled? }`. */
export function OptionSheet({ isVisible, title, options, value, onChange, onClose, children }) {
  const isNarrowScreen = useIsNarrowScreen();

  function selectOption(option) {
    onClose();
    if (option.value !== value) onChange(option.value);
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} className={isNarrowScreen ? '-mx-3' : '-mx-4'}>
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
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
