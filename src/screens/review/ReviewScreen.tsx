import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Avatar } from '../../components/common/Tile';
import { shiftDate, type LocalDate } from '../../domain/dates';
import { isDateOff } from '../../domain/daysOff';
import { listDueMissions } from '../../domain/reviewDates';
import { getDayState } from '../../domain/schedule';
import { useChild, useFamilyData, useIsChildView, useToday } from '../../hooks/selectors';
import { useServices } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import type { ScreenProps } from '../../navigation/routes';
import { DayOffState } from '../shared/DayOffState';
import { CloseButton } from '../shared/HeaderButtons';
import { useDiscardConfirmation } from '../shared/useDiscardGuard';
import { FinishReviewButton } from './FinishReviewButton';
import { ReviewCard } from './ReviewCard';
import { ReviewDatePicker } from './ReviewDatePicker';
import { createReviewDraft, hasUnsavedToggles } from './reviewDraft';

const MIN_MISSIONS_FOR_SHORTCUT = 3;

function useReviewTitle(date: LocalDate): string {
  const { t, formatDate } = useI18n();
  const today = useToday();
  if (date === today) return t('review.titleToday');
  if (date === shiftDate(today, -1)) return t('review.titleYesterday');
  return t('review.titleWeekday', { weekday: formatDate(date, 'weekday') });
}

function NothingToReviewState({ isDayOff }: { isDayOff: boolean }) {
  const { t } = useI18n();
  return isDayOff ? (
    <DayOffState />
  ) : (
    <EmptyState
      emoji="🌤️"
      title={t('review.nothingDueTitle')}
      message={t('review.nothingDueMessage')}
    />
  );
}

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const { childId, date } = route.params;
  const { t, formatPossessive } = useI18n();
  const { haptics } = useServices();
  const confirmDiscard = useDiscardConfirmation();
  const data = useFamilyData();
  const today = useToday();
  const isChildView = useIsChildView();
  const child = useChild(childId);
  const title = useReviewTitle(date);
  const [draft] = useState(createReviewDraft);
  if (!child) return null;

  const items = listDueMissions(data, childId, date).map((mission) => ({
    mission,
    isSavedAsDone: getDayState(data, mission, date) === 'done',
  }));

  async function changeDate(nextDate: LocalDate) {
    if (nextDate === date) return;
    if (hasUnsavedToggles(draft.getState(), items) && !(await confirmDiscard())) return;
    draft.setState({}, true);
    navigation.setParams({ date: nextDate, openedOn: today });
  }

  function markAllDone() {
    draft.setState(Object.fromEntries(items.map((item) => [item.mission.id, true])));
    haptics.playSuccess();
  }

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={title}
          subtitle={t('review.subtitle', { owner: formatPossessive(child.name) })}
          leading={<CloseButton />}
          trailing={<Avatar child={child} size={48} />}
        >
          {!isChildView && (
            <ReviewDatePicker child={child} selectedDate={date} onSelect={changeDate} />
          )}
        </ScreenHeader>
      }
      before={items.length === 0 && <NothingToReviewState isDayOff={isDateOff(child, date)} />}
      items={items}
      getKey={({ mission }) => mission.id}
      renderItem={(item) => <ReviewCard item={item} draft={draft} />}
      after={
        !isChildView &&
        items.length >= MIN_MISSIONS_FOR_SHORTCUT && (
          <Button
            title={t('review.allDone')}
            icon="checkmark-done"
            variant="ghost"
            size="small"
            onPress={markAllDone}
          />
        )
      }
      footer={
        items.length > 0 && <FinishReviewButton review={route.params} items={items} draft={draft} />
      }
    />
  );
}
