import { radius, spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: { title: string; onPress: () => void; isBusy?: boolean };
}

export function Banner({ icon, title, message, action }: Props) {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.banner}>
      <Row style={styles.content} aria-live="polite">
        <Icon name={icon} color="seedText" />
        <Column isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          {message !== undefined && <AppText variant="caption">{message}</AppText>}
        </Column>
      </Row>
      {action && <Button variant="secondary" size="small" style={styles.action} {...action} />}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.seedTint },
  content: { alignItems: 'flex-start' },
  action: { backgroundColor: colors.card },
}));
