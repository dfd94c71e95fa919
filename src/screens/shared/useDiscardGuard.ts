import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useI18n } from '../../hooks/useI18n';
import { useAppNavigation } from './useAppNavigation';
import { useConfirmation } from './useConfirmation';

export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useI18n();
  const { requestConfirmation } = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the close button, Android back or the iOS swipe removes a screen with a draft.
 * Returns a function that lifts the guard, to call once the draft is saved.
 */
export function useDiscardGuard(hasDraft: boolean): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLiftedRef = useRef(false);

  usePreventRemove(hasDraft, async ({ data }) => {
    if (isLiftedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isLiftedRef.current = true;
  };
}
