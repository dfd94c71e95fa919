import { useStore } from 'zustand';

import { Button } from '../../components/common/Button';
import { useActions } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useI18n } from '../../hooks/useI18n';
import type { RootParamList } from '../../navigation/routes';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { hasUnsavedToggles, isDoneInDraft, type ReviewDraft, type ReviewItem } from './reviewDraft';

interface Props {
  review: RootParamList['Review'];
  items: ReviewItem[];
  draft: ReviewDraft;
}

/** Also holds the discard guard: in the screen, its subscription would re-render the list. */
export function FinishReviewButton({ review, items, draft }: Props) {
  const { t } = useI18n();
  const { finishReview } = useActions();
  const navigation = useAppNavigation();
  const liftGuard = useDiscardGuard(
    useStore(draft, (toggles) => hasUnsavedToggles(toggles, items)),
  );

  const finishing = useAsyncAction(async () => {
    const doneMissionIds = items
      .filter((item) => isDoneInDraft(draft.getState(), item))
      .map((item) => item.mission.id);
    if (!(await finishReview({ ...review, doneMissionIds }))) return;

    liftGuard();
    navigation.replace('ReviewResult', {
      childId: review.childId,
      date: review.date,
      doneCount: doneMissionIds.length,
      earnedCount: doneMissionIds.length - items.filter((item) => item.isSavedAsDone).length,
    });
  });

  return <Button title={t('review.finish')} isBusy={finishing.isRunning} onPress={finishing.run} />;
}
