import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, playLightHaptic } from '@/components/common';
import { defineStyles, FONT_FAMILIES, TEXT_VARIANTS, useTheme } from '@/theme';
import type { TabRoutes } from './routes';
import {
  CalendarTabStack,
  HomeTabStack,
  ProgressTabStack,
  RacesTabStack,
  YouTabStack,
} from './tabStacks';

const BottomTabs = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'HomeTab', labelKey: 'home', icon: 'home', component: HomeTabStack },
  { name: 'RacesTab', labelKey: 'races', icon: 'flag', component: RacesTabStack },
  { name: 'CalendarTab', labelKey: 'calendar', icon: 'calendar', component: CalendarTabStack },
  { name: 'ProgressTab', labelKey: 'progress', icon: 'stats-chart', component: ProgressTabStack },
  { name: 'YouTab', labelKey: 'you', icon: 'person', component: YouTabStack },
] as const;

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BottomTabs.Navigator
      screenListeners={{ tabPress: playLightHaptic }}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ name, labelKey, icon, component }) => (
        <BottomTabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${labelKey}`),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </BottomTabs.Navigator>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: { backgroundColor: colors.page, elevation: 0 },
  label: { ...TEXT_VARIANTS.micro, fontFamily: FONT_FAMILIES[600] },
}));
