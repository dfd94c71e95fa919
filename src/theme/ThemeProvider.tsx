import { createContext, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { darkColors, darkGradients, lightColors, lightGradients } from './colors';

const lightTheme = { isDark: false, colors: lightColors, gradients: lightGradients };
const darkTheme = { isDark: true, colors: darkColors, gradients: darkGradients };

const NARROW_WIDTH = 350;
const SHORT_HEIGHT = 700;

export const ThemeContext = createContext(lightTheme);
export const ScreenSizeContext = createContext({ isNarrow: false, isShort: false });

/** Subscribes to the colour scheme and the window once, instead of in every text and icon. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  // Large text takes up room just as a small screen does, so both set these flags.
  const { width, height, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const isShort = height / fontScale < SHORT_HEIGHT;
  const screenSize = useMemo(() => ({ isNarrow, isShort }), [isNarrow, isShort]);
  return (
    <ThemeContext value={theme}>
      <ScreenSizeContext value={screenSize}>{children}</ScreenSizeContext>
    </ThemeContext>
  );
}
