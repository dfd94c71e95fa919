import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { ListScreen, type ListScreenProps } from './ListScreen';

/** A list in two columns. Rows are its items, so that both cards of a row share one height. */
export function GridScreen<Item>({
  items,
  getKey,
  renderItem,
  ...listProps
}: ListScreenProps<Item>) {
  const rows = items.flatMap((first, index) =>
    index % 2 === 0 ? [{ first, second: items[index + 1] }] : [],
  );
  return (
    <ListScreen
      {...listProps}
      items={rows}
      getKey={({ first }) => getKey(first)}
      renderItem={({ first, second }) => (
        <Row style={styles.row}>
          <Column isFlexible>{renderItem(first)}</Column>
          <Column isFlexible>{second !== undefined && renderItem(second)}</Column>
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
