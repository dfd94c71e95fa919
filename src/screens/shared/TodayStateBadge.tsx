import { Badge } from '../../components/common/Badge';
import { Icon } from '../../components/common/Icon';
import { useI18n } from '../../hooks/useI18n';

export function TodayStateBadge({ isDone }: { isDone: boolean }) {
  const { t } = useI18n();
  if (!isDone) return <Badge text={t('dayState.notYet')} />;
  return (
    <Badge
      text={t('dayState.done')}
      tone="success"
      leading={<Icon name="checkmark-circle" size={16} color="successText" />}
    />
  );
}
