import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { DAYS_PER_WEEK } from '../../domain/dates';
import type { GridCell, MissionProgress } from '../../domain/overview';
import { isInReviewWindow } from '../../domain/reviewDates';
import { useIsChildView, useToday } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import { useOpenReview } from '../shared/useOpenReview';
import { DayMark, getMarkState } from './DayMark';

/** Extends the lower row, the only one that can be tapped, to a full touch target. */
const CELL_HIT_SLOP = { top: 4, bottom: 10 };

export function HistoryGrid({ progress: { mission, cells } }: { progress: MissionProgress }) {
  const { t, formatDate } = useI18n();
  const openReview = useOpenReview();
  const today = useToday();
  const isChildView = useIsChildView();
  const firstWeek = cells.slice(0, DAYS_PER_WEEK);
  const lastWeek = cells.slice(DAYS_PER_WEEK);

  function renderCell({ date, state }: GridCell) {
    const markState = getMarkState(state, date === today);
    const label = t('progress.cell', {
      title: mission.title,
      date: formatDate(date, 'weekdayDate'),
      state: t(`dayState.${markState}`),
    });
    // Keyed by date, which is the same for every mission, so that FlashList can recycle the cells.
    return !isChildView && isInReviewWindow(date, today) ? (
      <Touchable
        key={date}
        label={label}
        hitSlop={CELL_HIT_SLOP}
        style={styles.cell}
        onPress={() => openReview(mission.childId, date)}
      >
        <DayMark state={markState} />
      </Touchable>
    ) : (
      <View key={date} accessible role="img" aria-label={label} style={styles.cell}>
        <DayMark state={markState} />
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {lastWeek.map(({ date }) => (
          <AppText
            key={date}
            variant="smallStrong"
            color={date === today ? 'primary' : 'textSecondary'}
            isCentered
            isFixedSize
            style={styles.cell}
          >
            {formatDate(date, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>
      <View style={styles.week}>{firstWeek.map(renderCell)}</View>
      <View style={styles.week}>{lastWeek.map(renderCell)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  cell: { flex: 1, padding: 2 },
});
