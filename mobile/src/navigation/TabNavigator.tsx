import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, type IconName } from '@/components/ui';
import { selectActiveFaultCount } from '@/features/faults/faultsSlice';
import { useStatusAnnouncements } from '@/features/link/components/useStatusAnnouncements';
import { useIsLandscapePhone, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import { DashboardScreen } from '@/screens/DashboardScreen';
import { FaultsScreen } from '@/screens/FaultsScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';
import { TripScreen } from '@/screens/TripScreen';
import { FONT_FAMILIES, SIZE, SPACING, TEXT_STYLES, useTheme } from '@/theme';

import type { TabParamList } from './routes';

/** The largest scale at which four labels fit a 320 pt screen. */
const MAX_LABEL_SCALE = 1.5;
const HEIGHT_WITHOUT_LABEL = 40;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  label: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={24}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
    tabBarLabel: ({ focused, position }) => (
      <Text
        variant="caption"
        weight={focused ? 'medium' : 'regular'}
        color={focused ? 'primary' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={position === 'beside-icon' && styles.labelBesideIcon}
      >
        {label}
      </Text>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const faultCount = useVisibleSelector(selectActiveFaultCount);
  const labelHeight = TEXT_STYLES.caption.lineHeight * Math.min(fontScale, MAX_LABEL_SCALE);
  // In landscape, each label is beside its icon.
  const barHeight = useIsLandscapePhone() ? SIZE.touchTarget : HEIGHT_WITHOUT_LABEL + labelHeight;
  useStatusAnnouncements();

  const faultBadgeOptions: BottomTabNavigationOptions = {
    tabBarBadge: faultCount,
    tabBarBadgeStyle: [styles.badge, { backgroundColor: colors.danger, color: colors.onPrimary }],
    tabBarAccessibilityLabel: formatMessage('common.tabs.faultsWithCount', { count: faultCount }),
  };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarStyle: { height: barHeight + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={DashboardScreen}
        options={createTabOptions(
          formatMessage('common.tabs.home'),
          'speedometer-outline',
          'speedometer',
        )}
      />
      <Tab.Screen
        name="Trip"
        component={TripScreen}
        options={createTabOptions(formatMessage('common.tabs.trip'), 'map-outline', 'map')}
      />
      <Tab.Screen
        name="Faults"
        component={FaultsScreen}
        options={{
          ...createTabOptions(formatMessage('common.tabs.faults'), 'warning-outline', 'warning'),
          ...(faultCount > 0 && faultBadgeOptions),
        }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(formatMessage('common.tabs.profile'), 'person-outline', 'person')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  labelBesideIcon: { marginLeft: SPACING.lg },
  badge: {
    end: -SPACING.sm,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_STYLES.caption.fontSize,
  },
});
