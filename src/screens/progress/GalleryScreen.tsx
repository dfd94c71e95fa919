import { StyleSheet } from 'react-native';

import { FlowerBadge } from '../../components/artwork/FlowerBadge';
import { AppText } from '../../components/common/AppText';
import { TouchableCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { GridScreen } from '../../components/common/GridScreen';
import { Column } from '../../components/common/Layout';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { getTimestampDate } from '../../domain/dates';
import { listMasteredMissions } from '../../domain/missions';
import type { Mission } from '../../domain/schemas';
import { useFamilyData, useIsChildView, useSelectedChild } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import { useScreenSize } from '../../theme/useTheme';
import { LeaveChildViewButton } from '../childView/LeaveChildViewButton';
import { ChildSwitcher } from '../shared/ChildSwitcher';
import { BackButton } from '../shared/HeaderButtons';
import { NoChildScreen } from '../shared/NoChildScreen';
import { useAppNavigation } from '../shared/useAppNavigation';

function BadgeCard({ mission }: { mission: Mission }) {
  const { formatDate } = useI18n();
  const { isNarrow } = useScreenSize();
  const navigation = useAppNavigation();
  const dateText = mission.masteredAt && formatDate(getTimestampDate(mission.masteredAt), 'full');
  return (
    <TouchableCard
      label={[mission.title, dateText].filter(Boolean).join(', ')}
      style={styles.card}
      onPress={() => navigation.navigate('MasteredMission', { missionId: mission.id })}
    >
      <FlowerBadge mission={mission} size={isNarrow ? 100 : 128} />
      <Column style={styles.texts}>
        <AppText variant="cardTitle" isCentered isFixedSize>
          {mission.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered isFixedSize>
          {dateText}
        </AppText>
      </Column>
    </TouchableCard>
  );
}

/** A tab in child view, and a stack screen for the parent. */
export function GalleryScreen() {
  const { t, formatPossessive } = useI18n();
  const data = useFamilyData();
  const child = useSelectedChild();
  const leading = !useIsChildView() && <BackButton />;
  if (!child) return <NoChildScreen title={t('gallery.open')} leading={leading} />;

  const missions = listMasteredMissions(data, child.id);
  return (
    <GridScreen
      header={
        <ScreenHeader
          title={t('gallery.title', { owner: formatPossessive(child.name) })}
          subtitle={t('gallery.count', { count: missions.length })}
          leading={leading}
          trailing={<LeaveChildViewButton />}
        >
          <ChildSwitcher />
        </ScreenHeader>
      }
      before={
        missions.length === 0 && (
          <EmptyState
            stage="bud"
            title={t('gallery.emptyTitle')}
            message={t('gallery.emptyMessage')}
          />
        )
      }
      items={missions}
      getKey={(mission) => mission.id}
      renderItem={(mission) => <BadgeCard mission={mission} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center' },
  texts: { alignSelf: 'stretch' },
});
