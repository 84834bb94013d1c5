import { clsx } from 'clsx';
import { createContext, use } from 'react';
import { Text as NativeText } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

const VARIANTS = {
  amount: { className: 'text-amount tracking-[-0.8px]', weight: 'bold', maximumScale: 1.3 },
  title: { className: 'text-title tracking-[-0.6px]', weight: 'bold', maximumScale: 1.4 },
  heading: { className: 'text-heading tracking-[-0.3px]', weight: 'bold', maximumScale: 1.6 },
  section: { className: 'text-section', weight: 'semibold', maximumScale: 2 },
  row: { className: 'text-body', weight: 'semibold', maximumScale: 2 },
  body: { className: 'text-body', weight: 'normal', maximumScale: 2 },
  caption: { className: 'text-caption', weight: 'normal', maximumScale: 2 },
  micro: { className: 'text-micro', weight: 'medium', maximumScale: 1.2 },
};

const WEIGHT_CLASSES = {
  normal: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

// NativeWind drops Tailwind's class for this on phones.
export const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

const PINNED_MAXIMUM_SCALE = 1.5;
const IsPinnedContext = createContext(false);

/** Limits the font scale of text that cannot scroll away, so that it leaves room for the content. */
export function PinnedText({ isPinned = true, children }) {
  return <IsPinnedContext value={isPinned}>{children}</IsPinnedContext>;
}

/** `color` is a token from colors.json. Set `isNumeric` on a number that changes in place. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isNumeric,
  className,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const definition = VARIANTS[variant];
  const maximumScale = Math.min(
    definition.maximumScale,
    use(IsPinnedContext) ? PINNED_MAXIMUM_SCALE : Infinity,
  );

  return (
    <NativeText
      maxFontSizeMultiplier={maximumScale}
      className={clsx(definition.className, WEIGHT_CLASSES[weight ?? definition.weight], className)}
      style={{ color: colors[color], ...(isNumeric && TABULAR_FIGURES), ...style }}
      {...props}
    />
  );
}
