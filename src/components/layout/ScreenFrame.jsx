import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenQueryContext, useScreenQuery } from '../../hooks/useScreenQuery';
import { FocusedStatusBar } from './FocusedStatusBar';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import { PinnedText } from '../text/Text';
import { StackHeader, TabHeader } from './ScreenHeader';

const CONTENT_MARGIN = 16;
// Clears the Send button, which rises above the tab bar.
const TAB_CONTENT_MARGIN = 40;
// With very large text, a footer that is taller than this fraction of the window scrolls.
const MAXIMUM_FOOTER_FRACTION = 0.6;

/** Returns the padding that keeps the end of scrolling content clear of what lies below it. */
export function useContentBottomPadding({ variant, footer }) {
  const insets = useSafeAreaInsets();
  if (variant === 'tab') return TAB_CONTENT_MARGIN;
  return footer ? CONTENT_MARGIN : insets.bottom + CONTENT_MARGIN;
}

/**
 * The header, connection banner and pinned footer that Screen and ListScreen share.
 *
 * @param {object} props
 * @param {'stack' | 'tab' | 'result'} [props.variant] Selects the header.
 * @param {object} [props.query] The banner reports when its refresh fails.
 * @param {import('react').ReactNode} [props.banner] Replaces the connection banner.
 * @param {import('react').ReactNode} [props.footer] Stays above the keyboard and the safe area.
 */
export function ScreenFrame({
  variant = 'stack',
  title,
  headerAction,
  query,
  banner = <ConnectionBanner className="px-5 pb-3" />,
  footer,
  onFooterLayout,
  children,
}) {
  const insets = useSafeAreaInsets();
  const screenQuery = useScreenQuery(query);
  const { height } = useWindowDimensions();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <FocusedStatusBar />
      <PinnedText>
        {variant === 'tab' ? (
          <TabHeader title={title} action={headerAction} />
        ) : (
          <StackHeader title={title} action={headerAction} isResult={variant === 'result'} />
        )}
        <ScreenQueryContext value={screenQuery}>{banner}</ScreenQueryContext>
      </PinnedText>
      {children}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScrollView
            onLayout={onFooterLayout}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            className="grow-0 bg-background"
            style={{ maxHeight: height * MAXIMUM_FOOTER_FRACTION }}
          >
            <View
              className="gap-2.5 px-5 pt-3"
              style={{ paddingBottom: insets.bottom + CONTENT_MARGIN }}
            >
              <PinnedText>{footer}</PinnedText>
            </View>
          </ScrollView>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
