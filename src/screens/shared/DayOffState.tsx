import { EmptyState } from '../../components/common/EmptyState';
import { useI18n } from '../../hooks/useI18n';

export function DayOffState({ isCompact }: { isCompact?: boolean }) {
  const { t } = useI18n();
  return (
    <EmptyState
      emoji="🌙"
      isCompact={isCompact}
      title={t('today.dayOffTitle')}
      message={t('today.dayOffMessage')}
    />
  );
}
