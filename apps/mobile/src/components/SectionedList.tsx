import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useLayoutEffect, useMemo, type ReactNode, type RefObject } from 'react';
import { View, type ViewStyle } from 'react-native';
import { LIST_KEYBOARD_PROPS } from './listKeyboardProps';
import { useDelayedValue } from './useDelayedValue';

type ForwardedPropName =
  | 'keyExtractor'
  | 'estimatedItemSize'
  | 'estimatedHeaderSize'
  | 'onUserScroll'
  | 'ListHeaderComponent'
  | 'ListFooterComponent';

interface SectionedListProps<Row> extends Pick<LegendListProps<Row>, ForwardedPropName> {
  testID: string;
  listRef: RefObject<LegendListRef | null>;
  /** Identifies what is listed. A new value scrolls the list to its start. */
  dataKey: string;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactNode;
}

const LIST_STYLE: ViewStyle = { flex: 1 };

/** More rows than the tallest window shows. */
const FIRST_PAINT_ROW_COUNT = 40;

const getRowKind = ({ kind }: { kind: string }): string => kind;

/** A list under a query field. Rows of kind `heading` stick to its top. */
export function SectionedList<Row extends { kind: string }>({
  testID,
  listRef,
  dataKey,
  rows,
  renderRow,
  ListFooterComponent,
  ...props
}: SectionedListProps<Row>): ReactNode {
  // The list computes the position of every row, so it gets the later ones after the first paint.
  const isPainted = useDelayedValue(rows) === rows;
  const isTruncated = !isPainted && rows.length > FIRST_PAINT_ROW_COUNT;
  const listedRows = useMemo(
    () => (isTruncated ? rows.slice(0, FIRST_PAINT_ROW_COUNT) : rows),
    [isTruncated, rows],
  );
  const headingIndexes = useMemo(
    () => listedRows.flatMap(({ kind }, index) => (kind === 'heading' ? [index] : [])),
    [listedRows],
  );

  useLayoutEffect(() => {
    const list = listRef.current;
    if (list && list.getState().scroll > 0)
      void list.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, dataKey]);

  return (
    <View testID={testID} className="flex-1">
      <LegendList
        {...props}
        {...LIST_KEYBOARD_PROPS}
        ref={listRef}
        style={LIST_STYLE}
        data={listedRows}
        dataKey={dataKey}
        renderItem={({ item }) => renderRow(item)}
        getItemType={getRowKind}
        stickyHeaderIndices={headingIndexes}
        ListFooterComponent={isTruncated ? null : ListFooterComponent}
        recycleItems
        showImmediately
      />
    </View>
  );
}
