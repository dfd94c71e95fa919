import { useServices, useStateGetter } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import { useDialog } from '../shared/DialogProvider';
import { ParentChallengeDialog } from './ParentChallengeDialog';

/** The returned function resolves to true at once outside child view. */
export function useParentGate(): () => Promise<boolean> {
  const { t } = useI18n();
  const { parentAuthenticator } = useServices();
  const { openDialog } = useDialog();
  const getState = useStateGetter();

  return async () => {
    if (!getState().preferences.isChildView) return true;
    const outcome = await parentAuthenticator.authenticate(t('childView.prompt'));
    if (outcome !== 'unavailable') return outcome === 'granted';
    const isSolved = await openDialog<boolean>((close) => (
      <ParentChallengeDialog onClose={close} />
    ));
    return isSolved === true;
  };
}
