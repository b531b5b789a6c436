import { memo, useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components/AppText';
import { cardRowStyles } from '../../../components/cardRowStyles';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { COLORS, RADII, SIZES } from '../../../constants/theme';
import type { Point } from '../../../types/geometry';

const INDENT_DP = 16;
/** Deeper levels share an indentation, which leaves room for their titles. */
const MAX_INDENTED_DEPTH = 4;
/** Below Android's touch slop, so that the handle wins against the list's scrolling. */
const DRAG_ACTIVATION_DISTANCE_DP = 2;

export function getIndentation(depth: number): number {
  return Math.min(depth, MAX_INDENTED_DEPTH) * INDENT_DP;
}

/** One object of constant identity for all rows. */
export interface LayerRowHandlers {
  onOpen(layerId: string): void;
  onOpenMenu(layerId: string): void;
  onToggleHidden(layerId: string): void;
  onToggleExpanded(layerId: string): void;
  onDrag(layerId: string, translation: Point): void;
  onDragEnd(isDropped: boolean): void;
}

/** Only primitives besides `handlers`, so that an edit re-renders only the rows whose content it changes. */
export interface LayerListRowProps {
  layerId: string;
  icon: IconName;
  title: string;
  summary: string;
  depth: number;
  height: number;
  hasError: boolean;
  isContainer: boolean;
  isHidden: boolean;
  isSelected: boolean;
  isExpanded: boolean;
  isFirst: boolean;
  isLast: boolean;
  isDimmed: boolean;
  handlers: LayerRowHandlers;
}

export const LayerListRow = memo(function LayerListRow(props: LayerListRowProps): ReactElement {
  const { layerId, icon, title, summary, hasError, isContainer, isHidden, isSelected, isExpanded, handlers } = props;
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`reorder:${layerId}`)
        .runOnJS(true)
        .minDistance(DRAG_ACTIVATION_DISTANCE_DP)
        .onUpdate(event => handlers.onDrag(layerId, { x: event.translationX, y: event.translationY }))
        .onEnd((_, isSuccessful) => handlers.onDragEnd(isSuccessful)),
    [layerId, handlers],
  );
  const tile = <IconTile name={icon} color={isSelected ? 'accent' : isHidden ? 'textHint' : undefined} />;

  return (
    <View
      style={[
        cardRowStyles.row,
        styles.row,
        { height: props.height, paddingLeft: getIndentation(props.depth) },
        props.isFirst && cardRowStyles.first,
        props.isLast && cardRowStyles.last,
        isSelected && styles.selectedRow,
        props.isDimmed && styles.dimmedRow,
      ]}
    >
      {isSelected && <View style={styles.selectionBar} />}
      <GestureDetector gesture={dragGesture}>
        <View testID={`reorder:${title}`} collapsable={false} style={styles.dragHandle}>
          <Icon name="drag-vertical" size={20} color="textHint" />
        </View>
      </GestureDetector>
      {isContainer && (
        <Pressable
          role="button"
          aria-label={`${isExpanded ? 'Collapse' : 'Expand'} ${title}`}
          onPress={() => handlers.onToggleExpanded(layerId)}
          style={({ pressed }) => [styles.tileSlot, pressed && styles.pressed]}
        >
          {tile}
          <View style={styles.chevron}>
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size={14} />
          </View>
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label={`${title}, ${summary}`}
        aria-selected={isSelected}
        onPress={() => handlers.onOpen(layerId)}
        onLongPress={() => handlers.onOpenMenu(layerId)}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        {!isContainer && <View style={styles.tileSlot}>{tile}</View>}
        <View style={styles.texts}>
          <AppText numberOfLines={1} color={isHidden ? 'textHint' : 'textPrimary'}>
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={1} color={hasError ? 'error' : 'textHint'}>
            {summary}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
        label={`${isHidden ? 'Show' : 'Hide'} ${title}`}
        size={20}
        color="textHint"
        onPress={() => handlers.onToggleHidden(layerId)}
      />
      <IconButton
        icon="dots-vertical"
        label={`More for ${title}`}
        size={20}
        color="textHint"
        onPress={() => handlers.onOpenMenu(layerId)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  selectedRow: { backgroundColor: COLORS.accentTint },
  dimmedRow: { opacity: 0.35 },
  selectionBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3, backgroundColor: COLORS.accent },
  dragHandle: { width: 42, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  tileSlot: { width: SIZES.touchTarget, height: SIZES.touchTarget, justifyContent: 'center' },
  chevron: {
    position: 'absolute',
    right: 7,
    bottom: 2,
    padding: 1,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.track,
  },
  content: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  pressed: { opacity: 0.6 },
  texts: { flex: 1 },
});
