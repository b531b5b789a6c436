import { memo, type ReactElement, type RefObject } from 'react';
import { FlatList, StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { isDeepEqual } from '../../../utils/isDeepEqual';
import type { RowDescription } from './describeLayerRows';
import { LayerListFooter } from './LayerListFooter';
import { LayerListRow, type LayerRowHandlers } from './LayerListRow';

interface WindowedRowsProps {
  listRef: RefObject<FlatList<RowDescription> | null>;
  descriptions: readonly RowDescription[];
  selectedLayerId: string | null;
  draggedIndex: number | null;
  rowHeight: number;
  /** In list heights. */
  windowSize: number;
  paddingBottom: number;
  handlers: LayerRowHandlers;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Its props are compared by value, so that an edit that changes no row, such as a drag, skips the whole list. */
export const WindowedRows = memo(function WindowedRows({
  listRef,
  descriptions,
  selectedLayerId,
  draggedIndex,
  rowHeight,
  windowSize,
  paddingBottom,
  handlers,
  onScroll,
}: WindowedRowsProps): ReactElement {
  return (
    <FlatList
      ref={listRef}
      accessibilityLabel="Layers"
      data={descriptions}
      keyExtractor={description => description.layerId}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      windowSize={windowSize}
      removeClippedSubviews={false}
      onScroll={onScroll}
      scrollEventThrottle={16}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListFooterComponent={LayerListFooter}
      renderItem={({ item, index }) => (
        <LayerListRow
          {...item}
          height={rowHeight}
          isSelected={item.layerId === selectedLayerId}
          isDimmed={index === draggedIndex}
          handlers={handlers}
        />
      )}
    />
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter },
});
