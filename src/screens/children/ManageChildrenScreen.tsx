import { Button } from '../../components/common/Button';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Avatar } from '../../components/common/Tile';
import { listChildren } from '../../domain/children';
import { listMissions } from '../../domain/missions';
import { useFamilyData } from '../../hooks/selectors';
import { useActions } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import type { ScreenProps } from '../../navigation/routes';
import { BackButton } from '../shared/HeaderButtons';
import { NoChildScreen } from '../shared/NoChildScreen';
import { ReorderScreen } from '../shared/ReorderScreen';

export function ManageChildrenScreen({ navigation }: ScreenProps<'ManageChildren'>) {
  const { t } = useI18n();
  const { reorderChildren } = useActions();
  const data = useFamilyData();
  const headerProps = { title: t('common.children'), leading: <BackButton /> };
  if (data.children.length === 0) return <NoChildScreen {...headerProps} />;

  return (
    <ReorderScreen
      header={<ScreenHeader {...headerProps} />}
      items={listChildren(data).map((child) => ({
        id: child.id,
        leading: <Avatar child={child} size={52} />,
        title: child.name,
        caption: t('child.missionCount', { count: listMissions(data, child.id, 'active').length }),
        onPress: () => navigation.navigate('ChildEditor', { childId: child.id }),
      }))}
      saveOrder={reorderChildren}
      footer={
        <Button
          title={t('child.add')}
          icon="add"
          onPress={() => navigation.navigate('ChildEditor', {})}
        />
      }
    />
  );
}
