import { useMemo, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  useIsActive,
  useReorderableDrag,
} from 'react-native-reorderable-list';

import { TouchableCard } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ItemSummary } from '../../components/common/ItemSummary';
import { ListBlock } from '../../components/common/ListScreen';
import { ScreenFrame, type ScreenFrameProps } from '../../components/common/ScreenFrame';
import { useServices } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';
import { usePendingValue } from '../../hooks/usePendingValue';
import { shadows, sizes, spacing } from '../../theme/spacing';

const CELL_ANIMATIONS = { opacity: 1 };
const VERTICAL_DRAG_THRESHOLD = 4;

interface ReorderItem {
  id: string;
  leading: ReactNode;
  title: string;
  caption: string;
  onPress: () => void;
}

interface RowProps {
  item: ReorderItem;
  index: number;
  itemCount: number;
  onMove: (from: number, to: number) => void;
}

function ReorderRow({ item: { id, onPress, ...summary }, index, itemCount, onMove }: RowProps) {
  const { t } = useI18n();
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('common.moveUp') }] : []),
    ...(index < itemCount - 1 ? [{ name: 'moveDown', label: t('common.moveDown') }] : []),
  ];

  function handleDragStart() {
    haptics.playLightImpact();
    startDrag();
  }

  return (
    <ListBlock>
      <TouchableCard
        label={`${summary.title}, ${summary.caption}`}
        onPress={onPress}
        onLongPress={handleDragStart}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
        style={isDragging && styles.dragging}
      >
        <ItemSummary
          {...summary}
          trailing={
            itemCount > 1 && (
              <Pressable
                aria-hidden
                tabIndex={-1}
                testID={`drag-handle-${id}`}
                onPressIn={handleDragStart}
                style={styles.handle}
              >
                <Icon name="reorder-three" size={28} color="textSecondary" />
              </Pressable>
            )
          }
        />
      </TouchableCard>
    </ListBlock>
  );
}

interface Props extends ScreenFrameProps {
  items: ReorderItem[];
  saveOrder: (orderedIds: string[]) => Promise<unknown>;
  after?: ReactNode;
}

/** A list that is reordered by dragging, or by a screen reader's move actions. */
export function ReorderScreen({ items, saveOrder, after, ...frameProps }: Props) {
  const { t } = useI18n();
  const [pendingItems, holdDuringWrite] = usePendingValue<ReorderItem[]>();
  const displayedItems = pendingItems ?? items;
  // Activating on vertical movement only leaves the iOS swipe back free.
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-VERTICAL_DRAG_THRESHOLD, VERTICAL_DRAG_THRESHOLD])
        .withTestId('reorder-pan'),
    [],
  );

  async function moveItem(from: number, to: number) {
    const reorderedItems = reorderItems(displayedItems, from, to);
    const title = reorderedItems[to]?.title ?? '';

    AccessibilityInfo.announceForAccessibility(
      t('common.moved', { title, position: to + 1, total: items.length }),
    );
    await holdDuringWrite(reorderedItems, () => saveOrder(reorderedItems.map((item) => item.id)));
  }

  return (
    <ScreenFrame
      {...frameProps}
      renderContent={({ scrollHeader, contentStyle }) => (
        <ReorderableList
          data={displayedItems}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => (
            <ReorderRow item={item} index={index} itemCount={items.length} onMove={moveItem} />
          )}
          onReorder={({ from, to }) => moveItem(from, to)}
          panGesture={panGesture}
          cellAnimations={CELL_ANIMATIONS}
          shouldUpdateActiveItem
          contentContainerStyle={contentStyle}
          ListHeaderComponent={scrollHeader}
          ListFooterComponent={<ListBlock>{after}</ListBlock>}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  dragging: { boxShadow: shadows.raised },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
