import { getFlowerStyle } from '../../components/artwork/flowerStyle';
import { Plant } from '../../components/artwork/Plant';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { ItemSummary } from '../../components/common/ItemSummary';
import { getPlantStage } from '../../domain/mastery';
import type { MissionProgress } from '../../domain/overview';
import { useI18n } from '../../hooks/useI18n';
import { HistoryGrid } from './HistoryGrid';
import { MissionTitle } from './MissionTitle';
import { ValidateButton } from './ValidateButton';

export function MissionProgressCard({ progress }: { progress: MissionProgress }) {
  const { t } = useI18n();
  const { mission, mastery } = progress;
  const countdown = mastery.remainingDayCount !== null && (
    <Badge text={t('progress.remaining', { count: mastery.remainingDayCount })} />
  );
  return (
    <Card>
      <ItemSummary
        leading={
          <Plant
            stage={getPlantStage(mastery)}
            size={58}
            flowerStyle={getFlowerStyle(mission.id)}
          />
        }
        title={<MissionTitle mission={mission} />}
        caption={t('mission.streak', { count: mastery.streak })}
        accessory={
          mastery.isEligible ? <ValidateButton mission={mission} variant="accent" /> : countdown
        }
      />
      {mastery.isEligibleAfterToday && (
        <AppText variant="captionStrong" color="seedText">
          {t('progress.readyAfterToday')}
        </AppText>
      )}
      <HistoryGrid progress={progress} />
    </Card>
  );
}
