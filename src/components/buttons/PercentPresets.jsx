import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { addPercent } from '../../utils/orders';
import { Chip } from './Chip';

const SIGNIFICANT_DIGITS = 5;

/** Chips, for use inside a Card, that each select `value` changed by one of `changesPct`. */
export function PercentPresets({ value, changesPct, onSelect }) {
  const { formatPercent } = useFormatters();
  // A narrow screen fits three of the four.
  const shownChangesPct = useIsNarrowScreen()
    ? changesPct.filter((_, index) => index !== 1)
    : changesPct;
  if (!value) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {shownChangesPct.map((changePct) => (
        <Chip
          key={changePct}
          isOnCard
          label={formatPercent(changePct, { decimals: 0, isSigned: true })}
          onPress={() => onSelect(addPercent(value, changePct).prec(SIGNIFICANT_DIGITS).toFixed())}
          className="grow"
        />
      ))}
    </View>
  );
}
