import { SeedIcon } from '../../components/artwork/SeedIcon';
import { AppText } from '../../components/common/AppText';
import { SkyCard } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Layout';
import { ProgressBar } from '../../components/common/ProgressBar';
import type { TodayOverview } from '../../domain/overview';
import { useI18n } from '../../hooks/useI18n';

export function TodaySummary({ overview }: { overview: TodayOverview }) {
  const { t } = useI18n();
  const { dueMissions, doneCount, balance, isDayOff, hasMissions } = overview;
  const total = dueMissions.length;
  if (!hasMissions && balance === 0) return null;

  const restText = t(isDayOff ? 'dayState.dayOff' : 'today.nothingDue');
  return (
    <SkyCard>
      <Column isFlexible gap="xs">
        <AppText variant="cardTitle" color="onSky">
          {total > 0 ? t('today.doneCount', { count: doneCount, total }) : restText}
        </AppText>
        {total > 0 && <ProgressBar fraction={doneCount / total} trackColor="skyTrack" />}
      </Column>
      <Row gap="xs" accessible role="group" aria-label={t('common.seeds', { count: balance })}>
        <SeedIcon size={38} />
        <Column>
          <AppText variant="title" color="onSky">
            {balance}
          </AppText>
          <AppText variant="caption" color="onSky" isFixedSize>
            {t('common.seedUnit', { count: balance })}
          </AppText>
        </Column>
      </Row>
    </SkyCard>
  );
}
