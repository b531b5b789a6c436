import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import type { RowDescription } from './describeLayerRows';
import { getIndentation } from './LayerListRow';
import type { DraggedRow } from './useRowDrag';

const LABEL_HEIGHT_DP = 40;
const DROP_LINE_HEIGHT_DP = 3;

interface DraggedRowPreviewProps {
  description: RowDescription;
  draggedRow: DraggedRow;
  rowHeight: number;
}

/** A label that follows the finger, and a line where the layer will land, indented to its level. */
export function DraggedRowPreview({ description, draggedRow, rowHeight }: DraggedRowPreviewProps): ReactElement {
  const { top, dropLineTop, dropTarget } = draggedRow;
  const left = SPACING.gutter + SPACING.cardPadding + getIndentation(dropTarget.depth);

  return (
    <View style={styles.overlay}>
      <View style={[styles.dropLine, { left, top: Math.max(0, dropLineTop - DROP_LINE_HEIGHT_DP / 2) }]} />
      <View style={[styles.label, { left: left + 2 * SPACING.gutter, top: top + (rowHeight - LABEL_HEIGHT_DP) / 2 }]}>
        <Icon name={description.icon} size={18} color="accent" />
        <AppText variant="label" numberOfLines={1} style={styles.title}>
          {description.title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  dropLine: {
    position: 'absolute',
    right: SPACING.gutter,
    height: DROP_LINE_HEIGHT_DP,
    borderRadius: DROP_LINE_HEIGHT_DP,
    backgroundColor: COLORS.accent,
  },
  label: {
    position: 'absolute',
    maxWidth: '55%',
    height: LABEL_HEIGHT_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    paddingHorizontal: SPACING.cardPadding,
    borderWidth: 1,
    borderColor: COLORS.accent,
    borderRadius: RADII.control,
    backgroundColor: COLORS.raised,
  },
  title: { flexShrink: 1 },
});
