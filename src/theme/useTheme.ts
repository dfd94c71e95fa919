import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors, type Gradient } from './colors';
import { ScreenSizeContext, ThemeContext } from './ThemeProvider';

export function useTheme() {
  return useContext(ThemeContext);
}

export function useScreenSize() {
  return useContext(ScreenSizeContext);
}

/** Builds the style sheet once per colour scheme, and returns the hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** Child view sets this to paint every header in the child's colour. */
export const HeaderGradientContext = createContext<Gradient | null>(null);

export function useHeaderGradient(): Gradient {
  const { gradients } = useTheme();
  return useContext(HeaderGradientContext) ?? gradients.header;
}
