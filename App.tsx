import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { AppContext, useAppState, useServices } from './src/hooks/useAppStore';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/errors/CrashScreen';
import { ErrorToast } from './src/screens/errors/ErrorToast';
import { DialogProvider } from './src/screens/shared/DialogProvider';
import type { Services } from './src/services/types';
import { createAppStore } from './src/store/createAppStore';
import { FONT_ASSETS } from './src/theme/fonts';
import { ThemeProvider } from './src/theme/ThemeProvider';

/** Keeps the splash screen up until the data and the fonts have loaded. */
function LoadGate() {
  const { lifecycle } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isDataLoaded = useAppState((state) => state.isLoaded);
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);
  useAppLifecycle();

  useEffect(() => {
    if (isReady) lifecycle.hideSplashScreen();
  }, [isReady, lifecycle]);

  if (!isReady) return null;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <DialogProvider>
        <RootNavigator />
        <ErrorToast />
      </DialogProvider>
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }) {
  const [context] = useState(() => ({ services, store: createAppStore(services) }));
  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {/* Every screen starts with a dark sky, in both colour schemes. */}
          <StatusBar style="light" />
          <ThemeProvider>
            <LoadGate />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
