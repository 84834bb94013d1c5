import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectIsLocked } from '../../features/appLockSlice';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useSheetQueue } from '../../hooks/useSheetQueue';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../buttons/IconButton';
import { PinnedText, Text } from '../text/Text';
import { ThemeProvider } from '../layout/ThemeProvider';

const EDGE_MARGIN = 20;

/** Hides the sheet's content in the iOS app switcher, whose blur lies under any modal. */
function PrivacyOverlay() {
  if (useIsAppActive()) return null;
  return <View testID="privacy-overlay" className="absolute inset-0 rounded-t-sheet bg-surface" />;
}

/** A bottom sheet for a short choice or form. Without `onClose`, the user cannot dismiss it. */
export function Sheet({ isVisible, title, onClose, children }) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  // A native modal would appear above the lock screen.
  const isLocked = useSelector(selectIsLocked);
  const isPresented = useSheetQueue(isVisible && !isLocked);
  const requestClose = () => onClose?.();

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Modal
      aria-label={title}
      visible={isPresented}
      onRequestClose={requestClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <ThemeProvider scheme={scheme} className="flex-1">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flexShrink: 1, marginTop: 'auto', paddingTop: insets.top + EDGE_MARGIN }}
        >
          <View onAccessibilityEscape={requestClose} className="shrink rounded-t-sheet bg-surface">
            <View className="min-h-[72px] flex-row items-center gap-3 px-5 pb-2 pt-4">
              <Text
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={1.3}
                className="min-w-0 flex-1"
              >
                {title}
              </Text>
              {onClose ? (
                <IconButton
                  variant="muted"
                  icon="close"
                  label={t('common.close')}
                  onPress={onClose}
                />
              ) : null}
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
              <View className="gap-3 px-5" style={{ paddingBottom: insets.bottom + EDGE_MARGIN }}>
                {/* A sheet can belong to a button in a pinned footer. */}
                <PinnedText isPinned={false}>{children}</PinnedText>
              </View>
            </ScrollView>
            <PrivacyOverlay />
          </View>
        </KeyboardAvoidingView>
      </ThemeProvider>
    </Modal>
  );
}
