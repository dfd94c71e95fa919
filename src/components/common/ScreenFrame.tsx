import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/spacing';
import { createThemedStyles, useHeaderGradient, useScreenSize } from '../../theme/useTheme';
import { ContentColumn } from './Layout';

/** The height of the floating tab bar above the safe area, or 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);

export interface ScreenFrameProps {
  header: ReactElement;
  /** Stays pinned under the content, above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** Forms scroll their header away on every screen, to leave room for the keyboard. */
  hasTextInput?: boolean;
}

interface ScrollLayout {
  /** The header when it has to scroll with the content, otherwise null. */
  scrollingHeader: ReactElement | null;
  contentStyle: ViewStyle;
}

interface Props extends ScreenFrameProps {
  renderContent: (layout: ScrollLayout) => ReactNode;
}

/** Owns the safe areas, the keyboard and the tab bar overlap for every screen. */
export function ScreenFrame({ header, footer, hasTextInput, renderContent }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [skyColor] = useHeaderGradient();
  const isHeaderScrolling = useScreenSize().isShort || hasTextInput;
  const bottomInset = insets.bottom + useContext(TabBarHeightContext);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!!hasTextInput}
      // The keyboard covers the bottom safe area, which the footer already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {!isHeaderScrolling && header}
      <View style={styles.content}>
        {renderContent({
          scrollingHeader: isHeaderScrolling ? header : null,
          contentStyle: { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
        })}
      </View>
      {!!footer && (
        <ContentColumn gap="xs" style={[styles.footer, { marginBottom: bottomInset }]}>
          {footer}
        </ContentColumn>
      )}
      {isHeaderScrolling && (
        // Keeps the light status bar readable once the header has scrolled away.
        <View style={[styles.statusBar, { height: insets.top, backgroundColor: skyColor }]} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
