import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SheetHost } from '@/components/ui';
import { selectHasTruck } from '@/features/assignment/assignmentSlice';
import { selectAuthStatus } from '@/features/auth/authSlice';
import { FaultAlertOverlay } from '@/features/faults/components/FaultAlertOverlay';
import { BackgroundLocationSheet } from '@/features/location/components/BackgroundLocationSheet';
import { PermissionSetupSheet } from '@/features/permissions/components/PermissionSetupSheet';
import { useAppSelector, useIsMotionReduced } from '@/hooks';
import { AssignmentCheckScreen } from '@/screens/AssignmentCheckScreen';
import { FaultDetailScreen } from '@/screens/FaultDetailScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { TripDetailScreen } from '@/screens/TripDetailScreen';
import { TripHistoryScreen } from '@/screens/TripHistoryScreen';
import { useTheme, type Theme } from '@/theme';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

/** The session decides which routes exist, so no screen navigates on sign-in or sign-out. */
export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const isSignedIn = useAppSelector((state) => selectAuthStatus(state) === 'signedIn');
  const hasTruck = useAppSelector(selectHasTruck);

  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <SheetHost overlay={hasTruck && <FaultAlertOverlay />}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
          {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
          {isSignedIn && !hasTruck && (
            <Stack.Screen name="AssignmentCheck" component={AssignmentCheckScreen} />
          )}
          {hasTruck && (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
              <Stack.Screen name="TripHistory" component={TripHistoryScreen} />
              <Stack.Screen name="TripDetail" component={TripDetailScreen} />
              <Stack.Screen name="FaultDetail" component={FaultDetailScreen} />
            </>
          )}
        </Stack.Navigator>
        {hasTruck && <BackgroundLocationSheet />}
        {isSignedIn && <PermissionSetupSheet />}
      </SheetHost>
    </NavigationContainer>
  );
}
