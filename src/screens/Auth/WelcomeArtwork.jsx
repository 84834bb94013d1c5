import { useState } from 'react';
import { View } from 'react-native';
import { Flag } from '../../components/graphics/Flag';
import { Logo } from '../../components/graphics/Logo';

// Each flag is centred on the dome's edge, at `degrees` clockwise from the top.
const FLAGS = [
  { countryCode: 'AU', degrees: -66, size: 40 },
  { countryCode: 'GH', degrees: -42, size: 30 },
  { countryCode: 'UG', degrees: -23, size: 24 },
  { countryCode: 'CI', degrees: 23, size: 24 },
  { countryCode: 'SN', degrees: 42, size: 30 },
  { countryCode: 'KE', degrees: 66, size: 40 },
];
const TOP_MARGIN = 8;
const MAXIMUM_RADIUS = 150;
// The share of the logo's square that is empty under the trunk.
const LOGO_BOTTOM_INSET = 0.12;

function getFlagPosition({ degrees, size }, { width, height, radiusX, radiusY }) {
  const radians = (degrees * Math.PI) / 180;
  return {
    left: width / 2 + radiusX * Math.sin(radians) - size / 2,
    top: height - radiusY * Math.cos(radians) - size / 2,
  };
}

/** Fills the free height with the baobab, standing on what follows, under an arc of flags. */
export function WelcomeArtwork() {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const radiusY = Math.min(Math.max(0, height - TOP_MARGIN), MAXIMUM_RADIUS);
  const radiusX = Math.min(width * 0.42, MAXIMUM_RADIUS);
  const logoSize = radiusY * 0.92;

  return (
    <View
      aria-hidden
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      className="min-h-24 grow items-center overflow-hidden"
    >
      <View
        className="absolute rounded-full bg-positiveBackground"
        style={{
          width: radiusY * 2,
          height: radiusY * 2,
          bottom: -radiusY,
          transform: [{ scaleX: radiusY && radiusX / radiusY }],
        }}
      />
      <View className="absolute" style={{ bottom: -logoSize * LOGO_BOTTOM_INSET }}>
        <Logo size={logoSize} />
      </View>
      {FLAGS.map((flag) => (
        <View
          key={flag.countryCode}
          className="absolute"
          style={getFlagPosition(flag, { width, height, radiusX, radiusY })}
        >
          <Flag countryCode={flag.countryCode} size={flag.size} />
        </View>
      ))}
    </View>
  );
}
