import { Children, Fragment, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { sizes, spacing } from '../../theme/spacing';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { IconTile } from './Tile';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  caption?: string;
  value?: string;
  isBusy?: boolean;
  onPress?: () => void;
  /** A control of its own, for a row without `onPress`. */
  control?: ReactNode;
}

export function SettingsRow({ icon, title, caption, value, isBusy, onPress, control }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const content = (
    <Row style={styles.row}>
      <IconTile icon={icon} />
      <Column isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </Column>
      {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
      {control}
      {isBusy && <ActivityIndicator color={colors.primary} aria-hidden />}
      {onPress && !isBusy && <Icon name="chevron-forward" size={20} color="textSecondary" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable
      label={[title, value, caption].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: sizes.button, paddingVertical: spacing.sm },
  group: { gap: 0, paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
