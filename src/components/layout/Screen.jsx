import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { ScreenFrame, useContentBottomPadding } from './ScreenFrame';

// Leaves room for the message under the focused field.
const FOCUSED_FIELD_MARGIN = 48;

/**
 * A scrolling screen that spaces its children 12 points apart. Pulling down refetches
 * `refreshQuery`, or else the query of any QueryScreen. Other props go to ScreenFrame.
 */
export function Screen({ refreshQuery, children, ...frameProps }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(useScreenQuery(refreshQuery));
  const paddingBottom = useContentBottomPadding(frameProps);

  return (
    <ScreenFrame
      {...frameProps}
      query={refreshQuery}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <View className="grow gap-3 px-5">{children}</View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
