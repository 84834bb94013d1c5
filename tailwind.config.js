const { light } = require('./src/constants/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{js,jsx}'] },
  presets: [require('nativewind/preset')],
  // ThemeProvider selects the palette, so no class uses the `dark:` variant.
  darkMode: 'class',
  theme: {
    // ThemeProvider assigns these variables.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(light).map((token) => [token, `var(--${token})`])),
    },
    fontSize: {
      amount: ['34px', '42px'],
      title: ['28px', '34px'],
      heading: ['20px', '26px'],
      section: ['16px', '22px'],
      body: ['15px', '21px'],
      caption: ['13px', '18px'],
      micro: ['11px', '14px'],
    },
    // Android selects a loaded font by family name only, so each weight is its own family.
    fontWeight: {},
    extend: {
      fontFamily: {
        normal: 'Inter_400Regular',
        medium: 'Inter_500Medium',
        semibold: 'Inter_600SemiBold',
        bold: 'Inter_700Bold',
      },
      borderRadius: { card: '20px', sheet: '28px' },
      minHeight: { button: '54px' },
    },
  },
  // Tailwind's scale classes set variables, and NativeWind remounts a component that gains one.
  // It also drops the scale() shorthand.
  plugins: [
    ({ addUtilities }) =>
      addUtilities({ '.scale-pressed': { transform: 'scaleX(0.97) scaleY(0.97)' } }),
  ],
};
