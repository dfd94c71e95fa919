import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadows, spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Column } from './Layout';

export interface DialogProps {
  title: string;
  message?: string;
  illustration?: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

export function Dialog({ title, message, illustration, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
  };
  return (
    // No native animation: iOS cannot present a dialog or a share sheet during a dismissal.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, padding]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onDismiss}
          />
          <Animated.View
            testID="dialog"
            entering={FadeIn.duration(120)}
            onAccessibilityEscape={onDismiss}
            style={styles.card}
          >
            <Column gap="sm" isCentered style={styles.heading}>
              {illustration}
              <AppText role="heading" variant="heading" isCentered>
                {title}
              </AppText>
              {message !== undefined && (
                <AppText color="textSecondary" isCentered>
                  {message}
                </AppText>
              )}
            </Column>
            {children}
          </Animated.View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  card: {
    width: '100%',
    maxWidth: 350,
    gap: spacing.sm,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card + 4,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
