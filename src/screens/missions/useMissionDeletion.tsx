import { EmojiTile } from '../../components/common/Tile';
import type { Mission } from '../../domain/schemas';
import { useActions } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import { useConfirmation } from '../shared/useConfirmation';

/** The returned function resolves to true once the mission is deleted, or archived instead. */
export function useMissionDeletion(): (mission: Mission) => Promise<boolean> {
  const { t } = useI18n();
  const actions = useActions();
  const { requestChoice } = useConfirmation();

  return async (mission) => {
    const choice = await requestChoice({
      illustration: <EmojiTile emoji={mission.icon} size={64} />,
      title: t('mission.deleteTitle'),
      message: t('mission.deleteMessage'),
      alternativeLabel: mission.status === 'active' ? t('mission.archiveInstead') : undefined,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (choice === null) return false;
    return choice === 'confirm'
      ? actions.deleteMission(mission.id)
      : actions.archiveMission(mission.id);
  };
}
