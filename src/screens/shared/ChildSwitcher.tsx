import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { Chip, ChipScroller } from '../../components/common/Chip';
import { Avatar } from '../../components/common/Tile';
import { listChildren } from '../../domain/children';
import { useFamilyData, useSelectedChild } from '../../hooks/selectors';
import { useActions } from '../../hooks/useAppStore';
import { useI18n } from '../../hooks/useI18n';

/** Leaves the end of the previous chip visible, which shows that the row scrolls. */
const SCROLL_MARGIN = 72;

export function ChildSwitcher({ trailing }: { trailing?: ReactNode }) {
  const { t } = useI18n();
  const { selectChild } = useActions();
  const children = listChildren(useFamilyData());
  const selectedChild = useSelectedChild();
  const scrollerRef = useRef<ScrollView>(null);
  const [offsetByChild, setOffsetByChild] = useState<Record<string, number>>({});
  const selectedOffset = (selectedChild && offsetByChild[selectedChild.id]) ?? 0;

  useEffect(() => {
    scrollerRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  if (children.length === 0) return null;
  return (
    <ChipScroller ref={scrollerRef} label={t('common.children')}>
      {children.map((child) => (
        <Chip
          key={child.id}
          role="radio"
          surface="sky"
          title={child.name}
          leading={<Avatar child={child} />}
          isSelected={child.id === selectedChild?.id}
          onPress={() => selectChild(child.id)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetByChild((offsets) => ({ ...offsets, [child.id]: layout.x }))
          }
        />
      ))}
      {trailing}
    </ChipScroller>
  );
}
