import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionLabel } from '../../components/common/Section';
import { listAbsences } from '../../domain/absences';
import { useFamilyData, useToday } from '../../hooks/selectors';
import { useI18n } from '../../hooks/useI18n';
import type { ScreenProps } from '../../navigation/routes';
import { BackButton } from '../shared/HeaderButtons';
import { NoChildScreen } from '../shared/NoChildScreen';
import { AbsenceCard } from './AbsenceCard';

export function DaysOffScreen({ navigation }: ScreenProps<'DaysOff'>) {
  const { t } = useI18n();
  const data = useFamilyData();
  const { current, ended } = listAbsences(data, useToday());
  const headerProps = { title: t('daysOff.title'), leading: <BackButton /> };
  if (data.children.length === 0) return <NoChildScreen {...headerProps} />;

  const items = [...current, ...ended];
  return (
    <ListScreen
      header={<ScreenHeader {...headerProps} />}
      before={
        items.length === 0 && (
          <EmptyState
            emoji="🌙"
            title={t('daysOff.emptyTitle')}
            message={t('daysOff.emptyMessage')}
          />
        )
      }
      items={items}
      getKey={({ child, absence }) => `${child.id}/${absence.id}`}
      renderItem={(item) => (
        <>
          {item === ended[0] && <SectionLabel text={t('daysOff.past')} />}
          <AbsenceCard {...item} />
        </>
      )}
      footer={
        <Button
          title={t('daysOff.add')}
          icon="add"
          onPress={() => navigation.navigate('AbsenceEditor', {})}
        />
      }
    />
  );
}
