import type { ReactNode } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useIsChildView } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import { LeaveChildViewButton } from '../childView/LeaveChildViewButton';
import { LoadErrorBanner } from '../errors/LoadErrorBanner';
import { useAppNavigation } from './useAppNavigation';

function NoChildState() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isChildView = useIsChildView();
  const action = { title: t('child.add'), onPress: () => navigation.navigate('ChildEditor', {}) };
  return (
    <EmptyState
      title={t('child.emptyTitle')}
      message={t('child.emptyMessage')}
      action={isChildView ? undefined : action}
    />
  );
}

export function NoChildScreen({ title, leading }: { title: string; leading?: ReactNode }) {
  return (
    <Screen
      header={<ScreenHeader title={title} leading={leading} trailing={<LeaveChildViewButton />} />}
    >
      <LoadErrorBanner />
      <NoChildState />
    </Screen>
  );
}
