import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { addPercent } from '../../utils/orders';
import { ChipGroup } from './ChipGroup';

const SIGNIFICANT_DIGITS = 5;

/** Chips, for use inside a Card, that each select `value` changed by one of `changesPct`. */
export function PercentPresets({ value, changesPct, onSelect }) {
  const { formatPercent } = useFormatters();
  // A narrow screen fits three of the four.
  const shownChangesPct = useIsNarrowScreen()
    ? changesPct.filter((_, index) => index !== 1)
    : changesPct;
  if (!value) return null;

  const options = shownChangesPct.map((changePct) => ({
    label: formatPercent(changePct, { decimals: 0, isSigned: true }),
    value: addPercent(value, changePct).prec(SIGNIFICANT_DIGITS).toFixed(),
  }));
  return <ChipGroup isOnCard options={options} onSelect={onSelect} />;
}
