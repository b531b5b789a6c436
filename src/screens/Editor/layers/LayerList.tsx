import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { SIZES } from '../../../constants/theme';
import { listLayerRows } from '../../../engine/editing/layers/layerRows';
import type { Scene } from '../../../engine/layout/scene';
import { useLayerCommands } from '../../../hooks/editor/useLayerCommands';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { useStableCallback } from '../../../hooks/useStableCallback';
import type { Layer } from '../../../types/layer';
import { clamp } from '../../../utils/clamp';
import { toggleMember } from '../../../utils/toggleMember';
import { describeLayerRows, type RowDescription } from './describeLayerRows';
import { DraggedRowPreview } from './DraggedRowPreview';
import type { LayerRowHandlers } from './LayerListRow';
import { useRowDrag } from './useRowDrag';
import { WindowedRows } from './WindowedRows';

/** The height of a row's two lines of text at a font scale of 1, and the space around them. */
const ROW_TEXT_HEIGHT_DP = 39;
const ROW_PADDING_DP = 12;
/** In list heights. Unmounting the dragged row would cancel its gesture, so a scrolling drag keeps far more rows. */
const WINDOW_SIZES = { normal: 5, scrollingDrag: 201 };

interface LayerListProps {
  layers: readonly Layer[];
  scene: Scene;
  selectedLayerId: string | null;
  /** Must keep its identity. */
  onOpenMenu: (layerId: string) => void;
}

export const LayerList = memo(function LayerList({
  layers,
  scene,
  selectedLayerId,
  onOpenMenu,
}: LayerListProps): ReactElement {
  const { openProperties, toggleHidden } = useLayerCommands();
  const paddingBottom = useBottomPadding({ hasToolbar: true });
  const rowHeight = Math.max(
    SIZES.row,
    Math.ceil(ROW_TEXT_HEIGHT_DP * useWindowDimensions().fontScale) + ROW_PADDING_DP,
  );
  const listRef = useRef<FlatList<RowDescription>>(null);
  const scrollOffsetRef = useRef(0);
  const [listHeight, setListHeight] = useState(Infinity);
  const [collapsedIds, setCollapsedIds] = useState<ReadonlySet<string>>(new Set());

  const rows = useMemo(() => listLayerRows(layers, collapsedIds), [layers, collapsedIds]);
  const descriptions = useMemo(() => describeLayerRows(rows, scene), [rows, scene]);
  const visibleHeight = Math.max(listHeight - paddingBottom, rowHeight);
  const getScrollOffset = (): number => scrollOffsetRef.current;
  const scrollTo = (offset: number): void => listRef.current?.scrollToOffset({ offset, animated: false });
  const { draggedRow, updateDrag, endDrag } = useRowDrag({ rows, rowHeight, visibleHeight, getScrollOffset, scrollTo });
  const draggedDescription = draggedRow && descriptions[draggedRow.index];

  const scrollToLayer = useStableCallback((layerId: string | null) => {
    const top = rows.findIndex(row => row.layer.id === layerId) * rowHeight;
    const offset = clamp(getScrollOffset(), top + rowHeight - visibleHeight, top);
    if (top >= 0 && offset !== getScrollOffset()) scrollTo(offset);
  });
  useEffect(() => scrollToLayer(selectedLayerId), [selectedLayerId, scrollToLayer]);

  const handleScroll = useCallback((event: NativeSyntheticEvent<NativeScrollEvent>) => {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  }, []);

  const handlers = useMemo<LayerRowHandlers>(
    () => ({
      onOpen: openProperties,
      onOpenMenu,
      onToggleHidden: toggleHidden,
      onToggleExpanded: layerId => setCollapsedIds(ids => toggleMember(ids, layerId)),
      onDrag: updateDrag,
      onDragEnd: endDrag,
    }),
    [openProperties, onOpenMenu, toggleHidden, updateDrag, endDrag],
  );

  return (
    <View style={styles.container} onLayout={event => setListHeight(event.nativeEvent.layout.height)}>
      <WindowedRows
        listRef={listRef}
        descriptions={descriptions}
        selectedLayerId={selectedLayerId}
        draggedIndex={draggedRow?.index ?? null}
        rowHeight={rowHeight}
        windowSize={draggedRow?.hasScrolled ? WINDOW_SIZES.scrollingDrag : WINDOW_SIZES.normal}
        paddingBottom={paddingBottom}
        handlers={handlers}
        onScroll={handleScroll}
      />
      {draggedDescription && (
        <DraggedRowPreview description={draggedDescription} draggedRow={draggedRow} rowHeight={rowHeight} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
