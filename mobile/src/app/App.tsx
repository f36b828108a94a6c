import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ContextType, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from '@/components/ui';
import { selectAuthStatus } from '@/features/auth/authSlice';
import { RouteMapContext } from '@/features/trips/components/RouteMapContext';
import { RootSizeContext, useAppSelector, type Size } from '@/hooks';
import { logError } from '@/lib/logError';
import { RootNavigator } from '@/navigation/RootNavigator';
import { FONT_FAMILIES } from '@/theme';

import type { AppStore } from './createStore';

// Each font is imported by its own path: the packages' indexes would bundle every font they have.
const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync().catch((error: unknown) =>
  logError('Holding the splash screen failed', error),
);

/** Keeps the splash screen until the fonts and the stored session are read. */
function SplashGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestoring = useAppSelector((state) => selectAuthStatus(state) === 'restoring');
  const isReady = (areFontsLoaded || fontError !== null) && !isRestoring;

  useEffect(() => {
    if (fontError) logError('Loading the fonts failed', fontError);
  }, [fontError]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}

function RootView({ children }: { children: ReactNode }): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  return (
    <GestureHandlerRootView onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <RootSizeContext value={size}>{children}</RootSizeContext>
    </GestureHandlerRootView>
  );
}

interface AppProps {
  store: AppStore;
  RouteMap: ContextType<typeof RouteMapContext>;
}

export function App({ store, RouteMap }: AppProps): ReactElement {
  return (
    <RootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <Provider store={store}>
          <RouteMapContext value={RouteMap}>
            <SplashGate>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </SplashGate>
          </RouteMapContext>
        </Provider>
      </SafeAreaProvider>
    </RootView>
  );
}
