import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { Column, ContentColumn, Row } from '../../components/common/Layout';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import { radius, shadows, spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';

const TOAST_DURATION_MS = 10_000;

export function ErrorToast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useI18n();
  const { dismissError } = useActions();
  const error = useAppState((state) => state.actionError);
  const message = error ? t(`actionError.${error.code}`) : undefined;
  useAnnouncement(message);

  useEffect(() => {
    if (!error) return;
    const timer = setTimeout(dismissError, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [error, dismissError]);

  if (!error) return null;
  return (
    <ContentColumn style={[styles.position, { top: insets.top + spacing.sm }]}>
      <Row gap="sm" style={styles.toast}>
        <Icon name="alert-circle" color="seedText" />
        <Column isFlexible>
          <AppText role="alert" variant="captionStrong">
            {message}
          </AppText>
        </Column>
        <Button
          title={t('common.close')}
          icon="close"
          isIconOnly
          variant="ghost"
          onPress={dismissError}
        />
      </Row>
    </ContentColumn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { position: 'absolute' },
  toast: {
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.seedTint,
    boxShadow: shadows.raised,
  },
}));
