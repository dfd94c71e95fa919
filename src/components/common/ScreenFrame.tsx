import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/spacing';
import {
  createThemedStyles,
  useHeaderGradient,
  useScreenSize,
  useTheme,
} from '../../theme/useTheme';
import { HORIZON_HEIGHT } from '../artwork/Landscape';
import { ContentColumn } from './Layout';

/** The height of the floating tab bar above the safe area, or 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);

export interface ScreenFrameProps {
  /** Must end with a `Horizon`, which overlaps the content. */
  header: ReactElement;
  /** Stays pinned under the content, above the keyboard and the tab bar. */
  footer?: ReactNode;
  hasTextInput?: boolean;
}

interface ScrollLayout {
  /** Starts the scrolling content: the header itself, or room for a fixed header's horizon. */
  scrollHeader: ReactElement;
  contentStyle: ViewStyle;
}

interface Props extends ScreenFrameProps {
  renderContent: (layout: ScrollLayout) => ReactNode;
}

/** Owns the safe areas, the keyboard and the tab bar overlap for every screen. */
export function ScreenFrame({ header, footer, hasTextInput = false, renderContent }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [skyColor] = useHeaderGradient();
  const { isShort } = useScreenSize();
  const bottomInset = insets.bottom + useContext(TabBarHeightContext);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={hasTextInput}
      // The keyboard covers the bottom safe area, which the footer already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {!isShort && <View style={styles.fixedHeader}>{header}</View>}
      <View style={styles.content}>
        {renderContent({
          scrollHeader: <View style={styles.scrollHeader}>{isShort && header}</View>,
          contentStyle: { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
        })}
        {!!footer && (
          <LinearGradient
            colors={[`${colors.background}00`, colors.background]}
            style={styles.fade}
          />
        )}
      </View>
      {!!footer && (
        <ContentColumn gap="xs" style={[styles.footer, { marginBottom: bottomInset }]}>
          {footer}
        </ContentColumn>
      )}
      {isShort && (
        // Keeps the light status bar readable once the header has scrolled away.
        <View style={[styles.statusBar, { height: insets.top, backgroundColor: skyColor }]} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fixedHeader: { zIndex: 1, marginBottom: -HORIZON_HEIGHT },
  scrollHeader: { minHeight: HORIZON_HEIGHT, marginBottom: spacing.xs },
  content: { flex: 1 },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  footer: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
