import { Button } from '../../components/common/Button';
import { ALL_WEEKDAYS } from '../../domain/dates';
import { missionInputSchema } from '../../domain/inputs';
import { DEFAULT_MISSION_ICON } from '../../domain/presets';
import { useChild, useMission } from '../../hooks/selectors';
import { useActions } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import type { ScreenProps } from '../../navigation/routes';
import { ChildPicker } from '../shared/ChildPicker';
import { EditorScreen } from '../shared/EditorScreen';
import { FormTextField } from '../shared/FormTextField';
import { useEditorForm } from '../shared/useEditorForm';
import { MissionIconPicker } from './MissionIconPicker';
import { MissionSuggestions } from './MissionSuggestions';
import { useMissionDeletion } from './useMissionDeletion';
import { WeekdayPicker } from './WeekdayPicker';

export function MissionEditorScreen({ route }: ScreenProps<'MissionEditor'>) {
  const { childId, missionId } = route.params;
  const { t } = useI18n();
  const actions = useActions();
  const deleteMission = useMissionDeletion();
  const mission = useMission(missionId);

  const form = useEditorForm({
    schema: missionInputSchema,
    initialValues: {
      title: mission?.title ?? '',
      icon: mission?.icon ?? DEFAULT_MISSION_ICON,
      weekdays: mission?.weekdays ?? ALL_WEEKDAYS,
      childIds: [childId],
    },
    saveInput: (input) =>
      missionId ? actions.updateMission(missionId, input) : actions.addMission(input),
  });
  const { values, setField } = form;
  const onlyChild = useChild(values.childIds.length === 1 ? values.childIds[0] : undefined);

  function applySuggestion(title: string, icon: string) {
    setField('title', title);
    setField('icon', icon);
  }

  return (
    <EditorScreen
      form={form}
      deletion={mission && { title: t('mission.delete'), deleteItem: () => deleteMission(mission) }}
      title={t(missionId ? 'mission.editTitle' : 'mission.newTitle')}
      subtitle={onlyChild && t('mission.forChild', { name: onlyChild.name })}
    >
      <FormTextField control={form.control} name="title" placeholder={t('mission.placeholder')} />
      {!missionId && <MissionSuggestions onSelect={applySuggestion} />}
      <MissionIconPicker icon={values.icon} onChange={(icon) => setField('icon', icon)} />
      <WeekdayPicker
        weekdays={values.weekdays}
        onChange={(weekdays) => setField('weekdays', weekdays)}
      />
      {!missionId && (
        <ChildPicker
          childIds={values.childIds}
          onChange={(childIds) => setField('childIds', childIds)}
        />
      )}
      {mission && (
        <Button
          title={t('mission.archive')}
          icon="archive-outline"
          variant="secondary"
          size="small"
          onPress={() => form.closeAfterWrite(() => actions.archiveMission(mission.id))}
        />
      )}
    </EditorScreen>
  );
}
