import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Column } from './Layout';
import { useAnnouncement } from './useAnnouncement';

export function SectionLabel({ text }: { text: string }) {
  return (
    <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.label}>
      {text}
    </AppText>
  );
}

interface Props {
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** A labelled group of rows or a form field. `error` takes the place of `hint`. */
export function Section({ label, error, hint, children }: Props) {
  useAnnouncement(error);
  return (
    <Column gap="sm">
      <SectionLabel text={label} />
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="captionStrong" color="danger" style={styles.note}>
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  note: { paddingHorizontal: spacing.xs },
});
