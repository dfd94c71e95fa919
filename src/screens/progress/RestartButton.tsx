import { Button } from '../../components/common/Button';
import { useActions } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';

interface Props {
  missionId: string;
  title: string;
  variant: 'accent' | 'sky';
  onRestarted: () => void;
}

export function RestartButton({ missionId, onRestarted, ...buttonProps }: Props) {
  const { restartMission } = useActions();
  const restarting = useAsyncAction(async () => {
    if (await restartMission(missionId)) onRestarted();
  });
  return (
    <Button
      icon="refresh"
      isBusy={restarting.isRunning}
      onPress={restarting.run}
      {...buttonProps}
    />
  );
}
