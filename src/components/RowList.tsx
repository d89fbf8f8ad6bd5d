import {useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactElement, type ReactNode} from 'react';
import {FlatList, StyleSheet, View, type ListRenderItemInfo} from 'react-native';
import {useContentStyle} from '../hooks/useContentStyle';
import {spacing} from '../theme/tokens';
import {CardSegment} from './CardSegment';
import {SectionLabel} from './SectionLabel';

/** `render` runs only while the row is near the viewport. */
export interface Row {
  key: string;
  render(): ReactElement;
}

interface Section<Item> {
  key: string;
  label?: string;
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** Each item draws its own card. By default the items share one. */
  hasOwnCards?: boolean;
}

/** A row for content that stands alone, such as a banner. */
export function buildBlockRow(key: string, content: ReactNode): Row {
  return {key, render: () => <View style={styles.block}>{content}</View>};
}

function buildLabelRow(key: string, label: string): Row {
  return {
    key,
    render: () => (
      <View style={styles.label}>
        <SectionLabel label={label} />
      </View>
    ),
  };
}

/** A label and one row for each item. A section without items has no rows. */
export function buildSectionRows<Item>(section: Section<Item>): Row[] {
  const {key, label, items, getKey, renderItem, hasOwnCards = false} = section;
  if (items.length === 0) {
    return [];
  }
  return [
    ...(label ? [buildLabelRow(key, label)] : []),
    ...items.map((item, index) => ({
      key: `${key}/${getKey(item)}`,
      render: () =>
        hasOwnCards ? (
          <View style={styles.block}>{renderItem(item)}</View>
        ) : (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </CardSegment>
        ),
    })),
  ];
}

function renderRow({item}: ListRenderItemInfo<Row>): ReactElement {
  return item.render();
}

interface RowListProps {
  rows: Row[];
  /** Stays mounted while the list scrolls, so it can hold a text field. */
  header?: ReactElement;
  /** Fills the space below `header` while `rows` is empty. */
  empty?: ReactElement;
}

export function RowList({rows, header, empty}: RowListProps): ReactElement {
  const contentStyle = useContentStyle();
  const listRef = useRef<FlatList<Row>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={[contentStyle, styles.content]}
      initialNumToRender={12}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: 0},
  header: {gap: spacing.md, marginBottom: spacing.md},
  block: {marginBottom: spacing.md},
  label: {marginBottom: spacing.sm},
});
