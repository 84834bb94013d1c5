import { clsx } from 'clsx';
import { View } from 'react-native';
import { AssetIcon } from './AssetIcon';
import { Flag } from './Flag';
import { Icon } from './Icon';
import { TONES } from '../tones';

const CENTERS = {
  neutral: { className: 'bg-surface', color: 'textSecondary' },
  positive: { className: 'bg-primary', color: 'onPrimary' },
  warning: { className: 'bg-surface', color: 'warning' },
  negative: { className: 'bg-surface', color: 'negative' },
};

const COUNTRY_CODE_LENGTH = 2;
const BADGE_SLOTS = [
  { size: 36, position: { top: 12, right: 2 } },
  { size: 30, position: { top: 44, left: -6 } },
  { size: 26, position: { bottom: 8, right: 24 } },
];

/** An icon in two circles. `badges` holds up to three country or currency codes to show around it. */
export function ResultGraphic({ icon, tone = 'positive', badges = [] }) {
  const center = CENTERS[tone];
  return (
    <View
      aria-hidden
      className={clsx('h-40 w-40 items-center justify-center rounded-full', TONES[tone].className)}
    >
      <View
        className={clsx('h-24 w-24 items-center justify-center rounded-full', center.className)}
      >
        <Icon name={icon} size={44} color={center.color} />
      </View>
      {badges.map((code, index) => {
        const { size, position } = BADGE_SLOTS[index];
        return (
          <View key={code} className="absolute" style={position}>
            {code.length === COUNTRY_CODE_LENGTH ? (
              <Flag countryCode={code} size={size} />
            ) : (
              <AssetIcon asset={code} size={size} />
            )}
          </View>
        );
      })}
    </View>
  );
}
