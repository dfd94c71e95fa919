import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { SkyCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Column } from '../../components/common/Layout';
import { ListScreen } from '../../components/common/ListScreen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { getProgressOverview } from '../../domain/overview';
import { useFamilyData, useIsChildView, useSelectedChild, useToday } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import { spacing } from '../../theme/spacing';
import { LeaveChildViewButton } from '../childView/LeaveChildViewButton';
import { ChildSwitcher } from '../shared/ChildSwitcher';
import { HeaderButton } from '../shared/HeaderButtons';
import { NoChildScreen } from '../shared/NoChildScreen';
import { useAppNavigation } from '../shared/useAppNavigation';
import { DayMarkLegend } from './DayMark';
import { MissionProgressCard } from './MissionProgressCard';

function Figure({ value, caption }: { value: number; caption: string }) {
  return (
    <Column isFlexible isCentered accessible role="group" aria-label={`${value} ${caption}`}>
      <AppText variant="title" color="onSky" isFixedSize>
        {value}
      </AppText>
      <AppText variant="caption" color="onSky" isCentered isFixedSize>
        {caption}
      </AppText>
    </Column>
  );
}

function HistoryButtons() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <>
      <HeaderButton
        title={t('calendar.title')}
        icon="calendar-outline"
        onPress={() => navigation.navigate('Calendar')}
      />
      <HeaderButton
        title={t('gallery.open')}
        icon="flower-outline"
        hasVisibleTitle
        onPress={() => navigation.navigate('Gallery')}
      />
    </>
  );
}

export function ProgressScreen() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const data = useFamilyData();
  const today = useToday();
  const isChildView = useIsChildView();
  const child = useSelectedChild();
  if (!child) return <NoChildScreen title={t('tabs.Progress')} />;

  const { missions, completedCount, lifetimeEarned, balance } = getProgressOverview(
    data,
    child.id,
    today,
  );
  const addAction = {
    title: t('mission.add'),
    onPress: () => navigation.navigate('MissionEditor', { childId: child.id }),
  };

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('tabs.Progress')}
          trailing={isChildView ? <LeaveChildViewButton /> : <HistoryButtons />}
        >
          <ChildSwitcher />
          <SkyCard style={styles.figures}>
            <Figure
              value={completedCount}
              caption={t('progress.completed', { count: completedCount })}
            />
            <Figure
              value={lifetimeEarned}
              caption={t('progress.earned', { count: lifetimeEarned })}
            />
            <Figure value={balance} caption={t('progress.balance')} />
          </SkyCard>
        </ScreenHeader>
      }
      items={missions}
      getKey={({ mission }) => mission.id}
      renderItem={(progress) => <MissionProgressCard progress={progress} />}
      after={
        missions.length > 0 ? (
          <DayMarkLegend />
        ) : (
          <EmptyState
            stage="sprout"
            isCompact
            title={t('progress.emptyTitle')}
            message={t('progress.emptyMessage')}
            action={isChildView ? undefined : addAction}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', gap: spacing.xs, paddingHorizontal: spacing.sm },
});
