import { EmojiPicker } from '../../components/common/OptionGrid';
import { rewardInputSchema } from '../../domain/inputs';
import { DEFAULT_REWARD_ICON, REWARD_ICONS } from '../../domain/presets';
import { useReward } from '../../hooks/selectors';
import { useActions } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import { REWARD_SUGGESTIONS } from '../../i18n/suggestions';
import type { ScreenProps } from '../../navigation/routes';
import { EditorScreen } from '../shared/EditorScreen';
import { FormCostField, FormTextField } from '../shared/FormTextField';
import { SuggestionChips } from '../shared/SuggestionChips';
import { useConfirmation } from '../shared/useConfirmation';
import { useEditorForm } from '../shared/useEditorForm';

const DEFAULT_COST = 10;

export function RewardEditorScreen({ route }: ScreenProps<'RewardEditor'>) {
  const { rewardId } = route.params;
  const { t } = useI18n();
  const actions = useActions();
  const { requestConfirmation } = useConfirmation();
  const reward = useReward(rewardId);

  const form = useEditorForm({
    schema: rewardInputSchema,
    initialValues: {
      title: reward?.title ?? '',
      icon: reward?.icon ?? DEFAULT_REWARD_ICON,
      cost: String(reward?.cost ?? DEFAULT_COST),
    },
    saveInput: (input) =>
      rewardId ? actions.updateReward(rewardId, input) : actions.addReward(input),
  });
  const { values, setField } = form;

  async function deleteReward(deletedRewardId: string): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('reward.deleteTitle'),
      message: t('reward.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && actions.deleteReward(deletedRewardId);
  }

  return (
    <EditorScreen
      form={form}
      deletion={reward && { title: t('reward.delete'), deleteItem: () => deleteReward(reward.id) }}
      title={t(rewardId ? 'reward.editTitle' : 'reward.newTitle')}
      subtitle={t('reward.shared')}
    >
      <FormTextField control={form.control} name="title" placeholder={t('reward.placeholder')} />
      {!rewardId && (
        <SuggestionChips
          suggestions={REWARD_SUGGESTIONS}
          onSelect={({ icon, cost }, title) => {
            setField('title', title);
            setField('icon', icon);
            setField('cost', String(cost));
          }}
        />
      )}
      <FormCostField control={form.control} name="cost" />
      <EmojiPicker
        label={t('common.picture')}
        emojis={REWARD_ICONS}
        value={values.icon}
        onChange={(icon) => setField('icon', icon)}
      />
    </EditorScreen>
  );
}
