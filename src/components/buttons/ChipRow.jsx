import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';

/** Offers one of `options`, each `{ value, label }`, in a row that scrolls to the screen's edges. */
export function ChipRow({ label, options, value, onChange }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5">
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-5">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
