import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, spacing, Text, useTheme, type IconName } from '../../design-system';
import { useReminderNavigation } from '../../hooks/reminders/useReminderNavigation';

const TAB_BAR_HEIGHT = 56;

const TABS: { name: string; title: string; icon: IconName; focusedIcon: IconName }[] = [
  { name: 'index', title: 'Today', icon: 'weather-sunny', focusedIcon: 'white-balance-sunny' },
  { name: 'log', title: 'Log', icon: 'plus-circle-outline', focusedIcon: 'plus-circle' },
  { name: 'protocol', title: 'Protocol', icon: 'flag-outline', focusedIcon: 'flag' },
  {
    name: 'patterns',
    title: 'Patterns',
    icon: 'chart-timeline-variant',
    focusedIcon: 'chart-timeline-variant-shimmer',
  },
  { name: 'settings', title: 'Settings', icon: 'cog-outline', focusedIcon: 'cog' },
];

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useReminderNavigation();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xxs,
          backgroundColor: colors.card,
          borderTopColor: colors.track,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, title, icon, focusedIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? focusedIcon : icon} size={24} color={focused ? 'action' : 'secondary'} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant={focused ? 'microStrong' : 'micro'}
                color={focused ? 'action' : 'secondary'}
                allowFontScaling={false}
              >
                {title}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
