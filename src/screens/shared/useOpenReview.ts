import { toLocalDate, type LocalDate } from '../../domain/dates';
import { getDefaultReviewDate } from '../../domain/reviewDates';
import { useActions, useServices, useStateGetter } from '../../hooks/useAppStore';
import type { RootParamList } from '../../navigation/routes';
import { useAppNavigation } from './useAppNavigation';

/** Selects the child and returns Review's params. Child view always gets the default date. */
export function useReviewPreparation() {
  const getState = useStateGetter();
  const { clock } = useServices();
  const { selectChild, refreshToday } = useActions();

  return (childId: string, requestedDate?: LocalDate): RootParamList['Review'] => {
    const { data, preferences } = getState();
    const time = clock.getCurrentTime();
    const allowedDate = preferences.isChildView ? undefined : requestedDate;
    refreshToday();
    void selectChild(childId);
    return {
      childId,
      date: allowedDate ?? getDefaultReviewDate(data, childId, time),
      openedOn: toLocalDate(time),
    };
  };
}

export function useOpenReview() {
  const navigation = useAppNavigation();
  const prepareReview = useReviewPreparation();
  return (childId: string, date?: LocalDate) =>
    navigation.navigate('Review', prepareReview(childId, date));
}
