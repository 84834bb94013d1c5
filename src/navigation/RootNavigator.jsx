import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import palettes from '../constants/colors.json';
import { selectIsSignedIn } from '../features/sessionSlice';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useTheme } from '../hooks/useTheme';
import { authRoutes } from '../screens/Auth/routes';
import { VerificationScreen } from '../screens/Verification/VerificationScreen';
import { PushNotifications } from '../shell/PushNotifications';
import { ThemeProvider } from '../components/ThemeProvider';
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

function VerificationGate({ children }) {
  return useCurrentUser().kycStatus === 'approved' ? children : <VerificationScreen />;
}

const renderVerifiedLayout = ({ children }) => <VerificationGate>{children}</VerificationGate>;

const renderDarkLayout = ({ children }) => (
  <ThemeProvider scheme="dark" className="flex-1">
    {children}
  </ThemeProvider>
);

function renderScreen({ name, component, isVerificationRequired }) {
  const layout = isVerificationRequired ? renderVerifiedLayout : undefined;
  return <Stack.Screen key={name} name={name} component={component} layout={layout} />;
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
