import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import {
  darkColors,
  darkGradients,
  lightColors,
  lightGradients,
  type Colors,
  type Gradient,
} from './colors';

const lightTheme = { isDark: false, colors: lightColors, gradients: lightGradients };
const darkTheme = { isDark: true, colors: darkColors, gradients: darkGradients };

const NARROW_WIDTH = 350;
const SHORT_HEIGHT = 700;

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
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

/** Large text takes up room just as a small screen does, so both set these flags. */
export function useScreenSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < NARROW_WIDTH, isShort: height / fontScale < SHORT_HEIGHT };
}
