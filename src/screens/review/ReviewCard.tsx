import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { SeedIcon } from '../../components/artwork/SeedIcon';
import { Badge } from '../../components/common/Badge';
import { TouchableCard } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ItemSummary } from '../../components/common/ItemSummary';
import { Row } from '../../components/common/Layout';
import { EmojiTile } from '../../components/common/Tile';
import { useServices } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import { radius, sizes, spacing } from '../../theme/spacing';
import { createThemedStyles, useScreenSize } from '../../theme/useTheme';
import { isDoneInDraft, type ReviewDraft, type ReviewItem } from './reviewDraft';

export function ReviewCard({ item, draft }: { item: ReviewItem; draft: ReviewDraft }) {
  const styles = useStyles();
  const { t } = useI18n();
  const { haptics } = useServices();
  const { isNarrow } = useScreenSize();
  const isDone = useStore(draft, (toggles) => isDoneInDraft(toggles, item));
  const scale = useSharedValue(1);
  const thumbAnimation = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleMission() {
    draft.setState({ [item.mission.id]: !isDone });
    scale.set(
      withSequence(
        withTiming(0.8, { duration: 70 }),
        withSpring(1, { duration: 450, dampingRatio: 0.4 }),
      ),
    );
    if (isDone) haptics.playLightImpact();
    else haptics.playSuccess();
  }

  return (
    <TouchableCard
      role="checkbox"
      label={item.mission.title}
      aria-checked={isDone}
      isHighlighted={isDone}
      onPress={toggleMission}
    >
      <ItemSummary
        leading={
          <EmojiTile
            emoji={item.mission.icon}
            size={isNarrow ? 48 : 72}
            tint={isDone ? 'card' : 'primaryTint'}
          />
        }
        title={item.mission.title}
        trailing={
          <Animated.View
            testID="thumb"
            style={[styles.thumb, isDone && styles.doneThumb, thumbAnimation]}
          >
            <Icon
              name={isDone ? 'thumbs-up' : 'thumbs-up-outline'}
              size={32}
              color={isDone ? 'onSuccess' : 'textSecondary'}
            />
          </Animated.View>
        }
      >
        <Row style={styles.state}>
          {isDone ? (
            <Badge text="+1" tone="seed" leading={<SeedIcon size={16} />} />
          ) : (
            <Badge text={t('dayState.notYet')} />
          )}
        </Row>
      </ItemSummary>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  state: { marginTop: spacing.xs },
  thumb: {
    width: sizes.thumb,
    height: sizes.thumb,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.round,
  },
  doneThumb: {
    borderStyle: 'solid',
    borderColor: colors.successFill,
    backgroundColor: colors.successFill,
  },
}));
