import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { getSelectedChild } from '../domain/children';
import { findChildToReview } from '../domain/reviewDates';
import { useServices, useStateGetter } from '../hooks/useAppStore';
import { useDialog } from '../screens/shared/DialogProvider';
import { useReviewPreparation } from '../screens/shared/useOpenReview';
import type { RootParamList } from './routes';

/** Opens Review over the current screen, so that an editor under it keeps its draft. */
export function useReminderTap(
  navigation: NavigationContainerRef<RootParamList>,
  isNavigationReady: boolean,
): void {
  const { reminderScheduler, clock } = useServices();
  const getState = useStateGetter();
  const prepareReview = useReviewPreparation();
  const { dismissDialog } = useDialog();

  const handleTap = useEffectEvent(() => {
    const { data, preferences } = getState();
    const child =
      findChildToReview(data, clock.getCurrentTime()) ??
      getSelectedChild(data, preferences.selectedChildId);
    if (!child) return;

    dismissDialog();
    const params = prepareReview(child.id);
    const route = navigation.getCurrentRoute();
    if (
      route?.name === 'Review' &&
      route.params.childId === child.id &&
      route.params.date === params.date
    ) {
      return;
    }
    const isReviewOpen = route?.name === 'Review' || route?.name === 'ReviewResult';
    navigation.dispatch(
      isReviewOpen ? StackActions.replace('Review', params) : StackActions.push('Review', params),
    );
  });

  useEffect(() => {
    if (isNavigationReady) return reminderScheduler.onTap(() => handleTap());
  }, [reminderScheduler, isNavigationReady]);
}
