import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useLayoutEffect, useMemo, type ReactNode, type RefObject } from 'react';
import { Keyboard, View, type ViewStyle } from 'react-native';

type ForwardedPropName =
  | 'keyExtractor'
  | 'estimatedItemSize'
  | 'estimatedHeaderSize'
  | 'ListHeaderComponent'
  | 'ListFooterComponent';

interface SectionedListProps<Row> extends Pick<LegendListProps<Row>, ForwardedPropName> {
  testID: string;
  listRef: RefObject<LegendListRef | null>;
  /** Identifies what is listed. A new value scrolls the list to its start. */
  dataKey: string;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactNode;
  onUserScroll?: (() => void) | undefined;
}

const LIST_STYLE: ViewStyle = { flex: 1 };

const getRowKind = ({ kind }: { kind: string }): string => kind;

/** A list under a query field. Rows of kind `heading` stick to its top. */
export function SectionedList<Row extends { kind: string }>({
  testID,
  listRef,
  dataKey,
  rows,
  renderRow,
  onUserScroll,
  ...props
}: SectionedListProps<Row>): ReactNode {
  const headingIndexes = useMemo(
    () => rows.flatMap(({ kind }, index) => (kind === 'heading' ? [index] : [])),
    [rows],
  );

  useLayoutEffect(() => {
    const list = listRef.current;
    if (list && list.getState().scroll > 0)
      void list.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, dataKey]);

  const handleUserScroll = (): void => {
    Keyboard.dismiss();
    onUserScroll?.();
  };

  return (
    <View testID={testID} className="flex-1">
      <LegendList
        {...props}
        ref={listRef}
        style={LIST_STYLE}
        data={rows}
        dataKey={dataKey}
        renderItem={({ item }) => renderRow(item)}
        getItemType={getRowKind}
        stickyHeaderIndices={headingIndexes}
        recycleItems
        showImmediately
        keyboardShouldPersistTaps="handled"
        onUserScroll={handleUserScroll}
      />
    </View>
  );
}
