import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SPACING } from '../../../constants/theme';
import { useSelectedLayerId } from '../../../hooks/editor/useEditorState';
import { useLayerCommands } from '../../../hooks/editor/useLayerCommands';
import { CheckChip } from '../check/CheckChip';
import { CanvasButton } from './CanvasButton';
import type { CanvasSheetName } from './CanvasSheet';

const NUDGES = [
  { label: 'Nudge left', icon: 'arrow-left', direction: { x: -1, y: 0 } },
  { label: 'Nudge up', icon: 'arrow-up', direction: { x: 0, y: -1 } },
  { label: 'Nudge down', icon: 'arrow-down', direction: { x: 0, y: 1 } },
  { label: 'Nudge right', icon: 'arrow-right', direction: { x: 1, y: 0 } },
] as const;

interface CanvasControlsProps {
  isZoomed: boolean;
  onChangeBackdrop: () => void;
  onResetZoom: () => void;
  onOpenSheet: (name: CanvasSheetName) => void;
}

/** The row along the bottom of the canvas. */
export const CanvasControls = memo(function CanvasControls({
  isZoomed,
  onChangeBackdrop,
  onResetZoom,
  onOpenSheet,
}: CanvasControlsProps): ReactElement {
  const selectedLayerId = useSelectedLayerId();
  const { nudgeLayer } = useLayerCommands();
  const [isNudging, setIsNudging] = useState(false);

  if (isNudging && selectedLayerId !== null) {
    return (
      <View style={styles.row}>
        {NUDGES.map(({ label, icon, direction }) => (
          <CanvasButton key={label} label={label} icon={icon} onPress={() => nudgeLayer(selectedLayerId, direction)} />
        ))}
        <View style={styles.chips}>
          <Chip label="Done" variant="overlay" onPress={() => setIsNudging(false)} />
        </View>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {isZoomed ? (
        <CanvasButton icon="fit-to-screen-outline" label="Reset zoom" onPress={onResetZoom} />
      ) : (
        <CanvasButton icon="wallpaper" label="Change backdrop" onPress={onChangeBackdrop} />
      )}
      {selectedLayerId !== null && <CanvasButton icon="cursor-move" label="Nudge" onPress={() => setIsNudging(true)} />}
      <View style={styles.chips}>
        <Chip label="Preview" icon="clock-fast" variant="overlay" onPress={() => onOpenSheet('preview')} />
        <View style={styles.shrinking}>
          <CheckChip onPress={() => onOpenSheet('check')} />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 8, right: 12, bottom: 2, flexDirection: 'row', pointerEvents: 'box-none' },
  chips: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    columnGap: SPACING.smallGap,
    pointerEvents: 'box-none',
  },
  // With large text, this label is shortened before the chips can reach the buttons.
  shrinking: { flexShrink: 1 },
});
