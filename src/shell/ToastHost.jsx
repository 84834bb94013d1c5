import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Icon } from '../components/graphics/Icon';
import { Text } from '../components/text/Text';
import { ThemeProvider } from '../components/layout/ThemeProvider';

function ToastMessage({ icon, color, text1, isVisible }) {
  if (!text1) return null;
  return (
    <ThemeProvider scheme="dark" className="max-w-full px-5">
      <View
        aria-hidden={!isVisible}
        className="min-h-12 flex-row items-center gap-2.5 rounded-3xl bg-surfaceMuted py-3 pl-4 pr-5"
      >
        <Icon name={icon} size={22} color={color} />
        <Text weight="medium" className="shrink">
          {text1}
        </Text>
      </View>
    </ThemeProvider>
  );
}

const TOAST_CONFIG = {
  success: (props) => <ToastMessage {...props} icon="checkmark-circle" color="positive" />,
  error: (props) => <ToastMessage {...props} icon="alert-circle" color="negative" />,
};

const NO_ANIMATION = { type: 'timing', duration: 0 };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const animationProps = useReducedMotion() ? { animationConfig: NO_ANIMATION } : null;
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + 10}
      visibilityTime={3000}
      {...animationProps}
    />
  );
}
