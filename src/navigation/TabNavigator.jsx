import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectIsNewAccount } from '../features/sessionSlice';
import { ActivityScreen } from '../screens/Activity/ActivityScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { MarketsScreen } from '../screens/Markets/MarketsScreen';
import { VaultScreen } from '../screens/Vault/VaultScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator({ navigation }) {
  const isNewAccount = useSelector(selectIsNewAccount);

  useEffect(() => {
    if (isNewAccount) navigation.navigate('Verification');
  }, [isNewAccount, navigation]);

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Markets" component={MarketsScreen} />
      <Tab.Screen name="Vault" component={VaultScreen} />
      <Tab.Screen name="Activity" component={ActivityScreen} />
    </Tab.Navigator>
  );
}
