import { useIsChildView } from '../../hooks/selectors';
import { useActions } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useI18n } from '../../hooks/useI18n';
import { HeaderButton } from '../shared/HeaderButtons';
import { useParentGate } from './useParentGate';

/** Draws nothing outside child view. */
export function LeaveChildViewButton() {
  const { t } = useI18n();
  const { leaveChildView } = useActions();
  const verifyParent = useParentGate();
  const leaving = useAsyncAction(async () => {
    if (await verifyParent()) await leaveChildView();
  });
  if (!useIsChildView()) return null;
  return <HeaderButton title={t('childView.leave')} icon="lock-closed" onPress={leaving.run} />;
}
