import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import type { CalendarDay } from '../../domain/calendar';
import { useI18n } from '../../hooks/useI18n';
import { radius, sizes } from '../../theme/spacing';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

const RING_SIZE = 34;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = RING_CENTER - 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, fill: 'none' };

export function useDaySummary(): (day: CalendarDay) => string {
  const { t } = useI18n();
  return ({ entries, doneCount, isDayOff, isReviewed }) => {
    if (entries.length === 0) return t(isDayOff ? 'dayState.dayOff' : 'calendar.noMission');
    if (!isReviewed) return t('dayState.notReviewed');
    return t('today.doneCount', { count: doneCount, total: entries.length });
  };
}

function DayRing({ day }: { day: CalendarDay }) {
  const { colors } = useTheme();
  const fraction = day.doneCount / day.entries.length;
  if (!day.isReviewed) {
    return (
      <Circle {...RING_PROPS} stroke={colors.outline} strokeWidth={1.5} strokeDasharray="3 3" />
    );
  }
  if (fraction === 1) return <Circle {...RING_PROPS} r={RING_CENTER} fill={colors.successFill} />;
  return (
    <>
      <Circle {...RING_PROPS} stroke={colors.border} strokeWidth={4} />
      <Circle
        {...RING_PROPS}
        stroke={colors.successText}
        strokeWidth={4}
        strokeDasharray={`${fraction * RING_LENGTH} ${RING_LENGTH}`}
        transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
      />
    </>
  );
}

interface Props {
  day: CalendarDay;
  isFuture: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDayCell({ day, isFuture, isSelected, onPress }: Props) {
  const styles = useStyles();
  const { formatDate } = useI18n();
  const summarizeDay = useDaySummary();
  const hasRing = !isFuture && day.entries.length > 0;
  const isComplete = hasRing && day.doneCount === day.entries.length;
  const isRest = day.isDayOff && !hasRing;
  const dateText = formatDate(day.date, 'weekdayDate');

  return (
    <Touchable
      role="radio"
      label={isFuture && !isRest ? dateText : `${dateText}, ${summarizeDay(day)}`}
      aria-checked={isSelected}
      disabled={isFuture}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <View style={[styles.ring, isRest && styles.restRing]}>
        {hasRing && (
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <DayRing day={day} />
          </Svg>
        )}
        {isRest && (
          <View style={styles.moon}>
            <Icon name="moon" size={12} color="seedText" />
          </View>
        )}
      </View>
      <AppText
        variant="captionStrong"
        color={isComplete ? 'onSuccess' : hasRing ? 'text' : 'textSecondary'}
        isFixedSize
      >
        {formatDate(day.date, 'dayOfMonth')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  selectedCell: { backgroundColor: colors.primaryTint },
  ring: { position: 'absolute', width: RING_SIZE, height: RING_SIZE, borderRadius: radius.round },
  restRing: { backgroundColor: colors.seedTint },
  moon: { position: 'absolute', top: -2, right: -2 },
}));
