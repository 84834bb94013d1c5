import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import palettes from '../constants/colors.json';
import { selectIsSignedIn } from '../features/sessionSlice';
import { useTheme } from '../hooks/useTheme';
import { authRoutes } from '../screens/Auth/routes';
import { publicSupportRoutes } from '../screens/Support/routes';
import { PushNotifications } from '../shell/PushNotifications';
import { getRouteLayout, renderDarkLayout } from './layouts';
import { signedInRoutes } from './signedInRoutes';
import { TabNavigator } from './TabNavigator';
import { useLinkingOptions } from './useLinkingOptions';

const Stack = createNativeStackNavigator();

// On iOS 26, the default Back swipe starts anywhere and would cancel a drag on the price chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const createTheme = (theme, { background }) => ({
  ...theme,
  colors: { ...theme.colors, background },
});

const THEMES = {
  light: createTheme(DefaultTheme, palettes.light),
  dark: createTheme(DarkTheme, palettes.dark),
};

function renderScreen(route) {
  const { name, component } = route;
  return (
    <Stack.Screen key={name} name={name} component={component} layout={getRouteLayout(route)} />
  );
}

// The `navigationKey` of each group closes a screen that is in both when the session changes.
export function RootNavigator({ initialState }) {
  const { scheme } = useTheme();
  const isSignedIn = useSelector(selectIsSignedIn);
  const linking = useLinkingOptions();

  return (
    <NavigationContainer theme={THEMES[scheme]} linking={linking} initialState={initialState}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isSignedIn ? (
          <Stack.Group navigationKey="signedIn">
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {signedInRoutes.map(renderScreen)}
          </Stack.Group>
        ) : (
          <Stack.Group navigationKey="signedOut" screenLayout={renderDarkLayout}>
            {[...authRoutes, ...publicSupportRoutes].map(renderScreen)}
          </Stack.Group>
        )}
      </Stack.Navigator>
      {isSignedIn ? <PushNotifications /> : null}
    </NavigationContainer>
  );
}
