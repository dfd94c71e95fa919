import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/spacing';
import { ContentColumn } from './Layout';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

export interface ListScreenProps<Item> extends ScreenFrameProps {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Rendered inside the scrolling area, above and below the items. */
  before?: ReactNode;
  after?: ReactNode;
}

export function ListBlock({ children }: { children: ReactNode }) {
  return children ? <ContentColumn style={styles.block}>{children}</ContentColumn> : null;
}

export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  before,
  after,
  ...frameProps
}: ListScreenProps<Item>) {
  return (
    <ScreenFrame
      {...frameProps}
      renderContent={({ scrollHeader, contentStyle }) => (
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }) => <ListBlock>{renderItem(item)}</ListBlock>}
          // On by default, it would scroll a banner or a new first item out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={
            <>
              {scrollHeader}
              <ListBlock>{before}</ListBlock>
            </>
          }
          ListFooterComponent={<ListBlock>{after}</ListBlock>}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: spacing.xs, paddingBottom: spacing.sm - 2 },
});
