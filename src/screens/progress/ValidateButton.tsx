import { getFlowerStyle } from '../../components/artwork/flowerStyle';
import { Plant } from '../../components/artwork/Plant';
import { Button } from '../../components/common/Button';
import type { Mission } from '../../domain/schemas';
import { useActions, useServices } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useI18n } from '../../hooks/useI18n';
import { useParentGate } from '../childView/useParentGate';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useConfirmation } from '../shared/useConfirmation';

export function ValidateButton({
  mission,
  variant,
}: {
  mission: Mission;
  variant: 'primary' | 'accent';
}) {
  const { t } = useI18n();
  const { masterMission } = useActions();
  const { haptics } = useServices();
  const { requestConfirmation } = useConfirmation();
  const verifyParent = useParentGate();
  const navigation = useAppNavigation();

  const validation = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      illustration: <Plant stage="bud" size={96} flowerStyle={getFlowerStyle(mission.id)} />,
      title: t('mastery.confirmTitle'),
      message: t('mastery.confirmMessage', { title: mission.title }),
      confirmLabel: t('mastery.validate'),
      cancelLabel: t('mastery.notNow'),
    });
    if (!isConfirmed || !(await verifyParent()) || !(await masterMission(mission.id))) return;
    haptics.playSuccess();
    navigation.navigate('Bloom', { missionId: mission.id });
  });

  return (
    <Button
      title={t('mastery.validate')}
      accessibilityHint={mission.title}
      variant={variant}
      size="small"
      onPress={validation.run}
    />
  );
}
