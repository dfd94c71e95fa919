import { ScreenHeader } from '../../components/common/ScreenHeader';
import { EmojiTile } from '../../components/common/Tile';
import { listMissions } from '../../domain/missions';
import { useFamilyData, useSelectedChild } from '../../hooks/selectors';
import { useActions } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import { ChildSwitcher } from '../shared/ChildSwitcher';
import { HeaderButton } from '../shared/HeaderButtons';
import { NoChildScreen } from '../shared/NoChildScreen';
import { NoMissionsState } from '../shared/NoMissionsState';
import { ReorderScreen } from '../shared/ReorderScreen';
import { useAppNavigation } from '../shared/useAppNavigation';
import { ArchivedMissions } from './ArchivedMissions';

export function MissionsScreen() {
  const { t, formatSchedule } = useI18n();
  const { reorderMissions } = useActions();
  const navigation = useAppNavigation();
  const data = useFamilyData();
  const child = useSelectedChild();
  if (!child) return <NoChildScreen title={t('tabs.Missions')} />;

  const missions = listMissions(data, child.id, 'active');
  const openEditor = (missionId?: string) =>
    navigation.navigate('MissionEditor', { childId: child.id, missionId });

  return (
    <ReorderScreen
      header={
        <ScreenHeader
          title={t('tabs.Missions')}
          trailing={<HeaderButton title={t('mission.add')} icon="add" onPress={openEditor} />}
        >
          <ChildSwitcher />
        </ScreenHeader>
      }
      items={missions.map((mission) => ({
        id: mission.id,
        leading: <EmojiTile emoji={mission.icon} />,
        title: mission.title,
        caption: formatSchedule(mission.weekdays),
        onPress: () => openEditor(mission.id),
      }))}
      saveOrder={reorderMissions}
      after={
        <>
          {missions.length === 0 && <NoMissionsState child={child} />}
          <ArchivedMissions childId={child.id} />
        </>
      }
    />
  );
}
