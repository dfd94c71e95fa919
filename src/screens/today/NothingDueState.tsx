import { EmptyState } from '../../components/common/EmptyState';
import type { TodayOverview } from '../../domain/overview';
import type { Child } from '../../domain/schemas';
import { useI18n } from '../../hooks/useI18n';
import { DayOffState } from '../shared/DayOffState';
import { NoMissionsState } from '../shared/NoMissionsState';

export function NothingDueState({ child, overview }: { child: Child; overview: TodayOverview }) {
  const { t } = useI18n();
  if (!overview.hasMissions) return <NoMissionsState child={child} />;
  if (overview.isDayOff) return <DayOffState isCompact />;
  return (
    <EmptyState
      emoji="🌤️"
      isCompact
      title={t('today.nothingDueTitle')}
      message={t('today.nothingDueMessage')}
    />
  );
}
