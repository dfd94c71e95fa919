import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/spacing';
import { useScreenSize, useTheme } from '../../theme/useTheme';
import { Stars } from '../artwork/Landscape';
import { AppText } from './AppText';
import { Column, ContentColumn } from './Layout';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  renderIllustration: (size: number) => ReactNode;
  title: string;
  messages: string[];
  footer: ReactNode;
  /** Shrinks the illustration, to keep several cards in view. */
  hasManyCards?: boolean;
  children?: ReactNode;
}

export function CelebrationScreen({
  renderIllustration,
  title,
  messages,
  footer,
  hasManyCards,
  children,
}: Props) {
  const { gradients } = useTheme();
  const insets = useSafeAreaInsets();
  const { isShort } = useScreenSize();
  useAnnouncement([title, ...messages].join(' '));

  return (
    <LinearGradient
      colors={gradients.night}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Stars />
      <ScrollView tabIndex={0} contentContainerStyle={styles.scrollContent}>
        <ContentColumn>
          <Column gap="xs" isCentered style={styles.summary}>
            {renderIllustration(isShort || hasManyCards ? 104 : 210)}
            <AppText
              style={styles.title}
              role="heading"
              variant={isShort ? 'heading' : 'title'}
              color="onSky"
              isCentered
            >
              {title}
            </AppText>
            {messages.map((message) => (
              <AppText key={message} color="onSkySecondary" isCentered>
                {message}
              </AppText>
            ))}
          </Column>
          {children}
        </ContentColumn>
      </ScrollView>
      <ContentColumn gap="sm" style={styles.footer}>
        {footer}
      </ContentColumn>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
  summary: { paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
