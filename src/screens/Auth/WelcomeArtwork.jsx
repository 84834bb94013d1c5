import { useState } from 'react';
import { View } from 'react-native';
import { Flag } from '../../components/graphics/Flag';
import { Logo } from '../../components/graphics/Logo';

// Each flag is centred on the circle's edge, at `degrees` clockwise from the top.
const FLAGS = [
  { countryCode: 'KE', degrees: 48, size: 44 },
  { countryCode: 'SN', degrees: 106, size: 36 },
  { countryCode: 'CI', degrees: 152, size: 32 },
  { countryCode: 'AU', degrees: 244, size: 48 },
  { countryCode: 'GH', degrees: 303, size: 40 },
  { countryCode: 'UG', degrees: 340, size: 30 },
];
const FLAG_MARGIN = 40;

function getFlagPosition({ degrees, size }, radius) {
  const radians = (degrees * Math.PI) / 180;
  return {
    left: radius * (1 + Math.sin(radians)) - size / 2,
    top: radius * (1 - Math.cos(radians)) - size / 2,
  };
}

/** Fills the free height with the logo, circled by Australia and some destinations. */
export function WelcomeArtwork() {
  const [diameter, setDiameter] = useState(0);

  function handleLayout({ nativeEvent: { layout } }) {
    setDiameter(Math.max(0, Math.min(layout.width, layout.height) - FLAG_MARGIN));
  }

  return (
    <View aria-hidden onLayout={handleLayout} className="min-h-44 grow items-center justify-center">
      <View
        className="absolute rounded-full bg-positiveBackground opacity-40"
        style={{ width: diameter * 1.5, height: diameter * 1.5 }}
      />
      <View
        className="absolute items-center justify-center rounded-full bg-positiveBackground"
        style={{ width: diameter, height: diameter }}
      >
        <Logo size={diameter * 0.56} />
        {FLAGS.map((flag) => (
          <View
            key={flag.countryCode}
            className="absolute"
            style={getFlagPosition(flag, diameter / 2)}
          >
            <Flag countryCode={flag.countryCode} size={flag.size} />
          </View>
        ))}
      </View>
    </View>
  );
}
