import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../components/graphics/Icon';
import { Text } from '../components/text/Text';
import { ThemeProvider } from '../components/layout/ThemeProvider';

const ICONS = { Home: 'home', Markets: 'stats-chart', Vault: 'lock-closed', Activity: 'time' };

function TabButton({ name, isSelected, onPress, children }) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="h-16 flex-1 items-center justify-end gap-1 pb-2.5 active:opacity-80"
    >
      {children ?? (
        <Icon name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={color} />
      )}
      <Text variant="micro" color={color} numberOfLines={1} className="shrink-0">
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }) {
  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  const tabButtons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name}
      isSelected={state.index === index}
      onPress={() => selectTab(route)}
    />
  ));

  return (
    <ThemeProvider scheme="dark">
      <View
        role="tablist"
        className="flex-row border-t border-border bg-tabBar px-2"
        style={{ paddingBottom: insets.bottom }}
      >
        {tabButtons.slice(0, 2)}
        <TabButton name="Send" isSelected={false} onPress={() => navigation.navigate('Recipients')}>
          <View className="rounded-full bg-tabBar p-1">
            <View className="h-[52px] w-[52px] items-center justify-center rounded-full bg-primary">
              <Icon name="paper-plane" size={23} color="onPrimary" />
            </View>
          </View>
        </TabButton>
        {tabButtons.slice(2)}
      </View>
    </ThemeProvider>
  );
}
