import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon, type IconName } from '../../components/common/Icon';
import { Row } from '../../components/common/Layout';
import type { DayState } from '../../domain/schedule';
import { useI18n } from '../../hooks/useI18n';
import type { ColorName } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';

/** `notYet` is today while it is still open. */
export type MarkState = DayState | 'notYet';

const MARK_ICONS: Record<MarkState, { name: IconName; size: number; color: ColorName } | null> = {
  done: { name: 'checkmark', size: 18, color: 'onSuccess' },
  notDone: { name: 'remove', size: 16, color: 'textSecondary' },
  notReviewed: null,
  notDue: { name: 'ellipse', size: 5, color: 'outline' },
  dayOff: { name: 'moon', size: 14, color: 'seedText' },
  notYet: { name: 'sunny-outline', size: 16, color: 'primary' },
};

export function getMarkState(state: DayState, isToday: boolean): MarkState {
  return isToday && (state === 'notDone' || state === 'notReviewed') ? 'notYet' : state;
}

export function DayMark({ state, isSquare }: { state: MarkState; isSquare?: boolean }) {
  const styles = useStyles();
  const icon = MARK_ICONS[state];
  return (
    <View style={[styles.mark, styles[state], isSquare && styles.square]}>
      {icon && <Icon {...icon} />}
    </View>
  );
}

export function DayMarkLegend() {
  const styles = useStyles();
  const { t } = useI18n();
  return (
    <Row isWrapping role="group" aria-label={t('progress.legend')} style={styles.legend}>
      {(Object.keys(MARK_ICONS) as MarkState[]).map((state) => (
        <Row key={state} gap="sm" style={styles.legendItem}>
          <DayMark state={state} isSquare />
          <AppText variant="caption" color="textSecondary">
            {state === 'notYet' ? t('common.today') : t(`dayState.${state}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: { height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.small },
  square: { width: 30 },
  done: { backgroundColor: colors.successFill },
  notDone: { backgroundColor: colors.primaryTint },
  notReviewed: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
  notDue: {},
  dayOff: { backgroundColor: colors.seedTint },
  notYet: { borderWidth: 2, borderColor: colors.primary },
  legend: { rowGap: spacing.sm, paddingHorizontal: spacing.xs },
  legendItem: { minWidth: '45%' },
}));
