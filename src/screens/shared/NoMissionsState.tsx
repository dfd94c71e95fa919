import { EmptyState } from '../../components/common/EmptyState';
import type { Child } from '../../domain/schemas';
import { useIsChildView } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import { useAppNavigation } from './useAppNavigation';

export function NoMissionsState({ child }: { child: Child }) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  if (useIsChildView()) {
    return <EmptyState title={t('mission.emptyTitle')} message={t('childView.emptyMessage')} />;
  }
  return (
    <EmptyState
      title={t('mission.emptyTitle')}
      message={t('mission.emptyMessage', { name: child.name })}
      action={{
        title: t('mission.add'),
        onPress: () => navigation.navigate('MissionEditor', { childId: child.id }),
      }}
    />
  );
}
