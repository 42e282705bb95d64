import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACE, useTheme } from '@/theme';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { route: 'index', name: 'today', icon: 'sunny' },
  { route: 'goals', name: 'goals', icon: 'flag' },
  { route: 'todos', name: 'todos', icon: 'checkbox' },
  { route: 'stats', name: 'stats', icon: 'stats-chart' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

export function MainTabs() {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        // A hidden tab renders nothing, so a tap on Today costs the same after Stats was opened.
        freezeOnBlur: true,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          paddingTop: SPACE.xs / 2,
          borderTopColor: palette.outline,
          borderTopWidth: 1,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size="large"
                color={getColor(focused)}
              />
            ),
            tabBarLabel: ({ focused, children }) => (
              <Text variant="labelStrong" color={getColor(focused)} scale="tab" numberOfLines={1}>
                {children}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

function getColor(isFocused: boolean) {
  return isFocused ? 'primary' : 'onSurfaceVariant';
}
