import { AppText } from '../../components/common/AppText';
import { SkyCard } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { EmojiPicker, OptionGrid } from '../../components/common/OptionGrid';
import { Avatar, Tile } from '../../components/common/Tile';
import { childInputSchema, type ChildInput } from '../../domain/inputs';
import { AVATARS, DEFAULT_AVATAR } from '../../domain/presets';
import type { Child } from '../../domain/schemas';
import { useChild, useFamilyData } from '../../hooks/selectors';
import { useActions, useStateGetter } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import type { ScreenProps } from '../../navigation/routes';
import { CHILD_COLORS, getChildColor } from '../../theme/childColors';
import { HeaderGradientContext } from '../../theme/useTheme';
import { EditorScreen } from '../shared/EditorScreen';
import { FormTextField } from '../shared/FormTextField';
import { useConfirmation } from '../shared/useConfirmation';
import { useEditorForm } from '../shared/useEditorForm';

/** A new child starts with an avatar and a colour that no sibling has. */
function createInitialValues(siblings: readonly Child[]): ChildInput {
  const avatar = AVATARS.find((emoji) => !siblings.some((child) => child.avatar === emoji));
  const color = CHILD_COLORS.find(({ value }) => !siblings.some((child) => child.color === value));
  return { name: '', avatar: avatar ?? DEFAULT_AVATAR, color: (color ?? CHILD_COLORS[0]).value };
}

function ColorPicker({ value, onChange }: { value: string; onChange: (value: string) => void }) {
  const { t } = useI18n();
  const options = CHILD_COLORS.map((color) => ({
    value: color.value,
    label: t(`colors.${color.name}`),
    content: (
      <Tile size={34} backgroundColor={color.swatch} isRound>
        {color.value === value && <Icon name="checkmark" color="onBright" />}
      </Tile>
    ),
  }));
  return (
    <OptionGrid
      label={t('child.color')}
      options={options}
      columnCount={4}
      value={value}
      onChange={onChange}
    />
  );
}

export function ChildEditorScreen({ route, navigation }: ScreenProps<'ChildEditor'>) {
  const { childId } = route.params;
  const { t } = useI18n();
  const actions = useActions();
  const getState = useStateGetter();
  const { requestConfirmation } = useConfirmation();
  const { children } = useFamilyData();
  const child = useChild(childId);

  const form = useEditorForm({
    schema: childInputSchema,
    initialValues: child
      ? { name: child.name, avatar: child.avatar, color: child.color }
      : createInitialValues(children),
    saveInput: (input) => (childId ? actions.updateChild(childId, input) : actions.addChild(input)),
    onSaved: () => {
      const savedChildId = childId ?? getState().data.children.at(-1)?.id;
      if (savedChildId) void actions.selectChild(savedChildId);
      navigation.popTo('Home', { screen: 'Today' });
    },
  });
  const { values, setField } = form;

  async function deleteChild(deletedChild: Child) {
    const isConfirmed = await requestConfirmation({
      illustration: <Avatar child={deletedChild} size={64} />,
      title: t('child.deleteTitle', { name: deletedChild.name }),
      message: t('child.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && actions.deleteChild(deletedChild.id);
  }

  return (
    <HeaderGradientContext value={getChildColor(values.color).gradient}>
      <EditorScreen
        form={form}
        deletion={child && { title: t('child.delete'), deleteItem: () => deleteChild(child) }}
        title={t(childId ? 'child.editTitle' : 'child.newTitle')}
        headerContent={
          <SkyCard>
            <Avatar child={values} size={52} />
            <AppText variant="heading" color="onSky" numberOfLines={1}>
              {values.name.trim() || t('child.preview')}
            </AppText>
          </SkyCard>
        }
      >
        <FormTextField
          control={form.control}
          name="name"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={!childId}
        />
        <EmojiPicker
          label={t('child.avatar')}
          emojis={AVATARS}
          value={values.avatar}
          onChange={(avatar) => setField('avatar', avatar)}
        />
        <ColorPicker value={values.color} onChange={(color) => setField('color', color)} />
      </EditorScreen>
    </HeaderGradientContext>
  );
}
