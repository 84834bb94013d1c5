import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import palettes from '../constants/colors.json';
import { selectIsSignedIn } from '../features/sessionSlice';
import { useTheme } from '../hooks/useTheme';
import { authRoutes } from '../screens/Auth/routes';
import { PushNotifications } from '../shell/PushNotifications';
import { getRouteLayout, renderDarkLayout } from './layouts';
import { linking } from './linking';
import { signedInRoutes } from './signedInRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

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

export function RootNavigator({ initialState }) {
  const { scheme } = useTheme();
  const isSignedIn = useSelector(selectIsSignedIn);

  return (
    <NavigationContainer theme={THEMES[scheme]} linking={linking} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {signedInRoutes.map(renderScreen)}
          </Stack.Group>
        ) : (
          <Stack.Group screenLayout={renderDarkLayout}>{authRoutes.map(renderScreen)}</Stack.Group>
        )}
      </Stack.Navigator>
      {isSignedIn ? <PushNotifications /> : null}
    </NavigationContainer>
  );
}
