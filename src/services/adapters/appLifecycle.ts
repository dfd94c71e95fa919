import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppLifecycle } from '../types';

/** Call before the first render, which would otherwise hide the splash screen. */
export function createAppLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();
  return {
    onForeground(handler) {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') handler();
      });
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
