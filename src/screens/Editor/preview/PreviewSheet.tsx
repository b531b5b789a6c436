import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { COLORS, SPACING } from '../../../constants/theme';
import { useEditorPreview } from '../../../hooks/editor/useEditorPreview';
import { usePreviewCommands } from '../../../hooks/editor/usePreviewState';
import type { Dependencies } from '../../../types/dependencies';
import { CanvasSheet } from '../canvas/CanvasSheet';
import {
  BatteryControls,
  ConditionControl,
  DarkModeControl,
  OfflineControl,
  SizeControl,
  TemperatureControl,
  TimeControls,
  type PreviewControlProps,
} from './PreviewControls';

interface ControlGroup {
  readonly id: string;
  readonly Controls: ComponentType<PreviewControlProps>;
  readonly isUsed: (dependencies: Dependencies) => boolean;
}

const CONTROL_GROUPS: readonly ControlGroup[] = [
  { id: 'time', Controls: TimeControls, isUsed: ({ triggers }) => triggers.has('minute') || triggers.has('day') },
  { id: 'temperature', Controls: TemperatureControl, isUsed: ({ sources }) => sources.has('weather') },
  { id: 'condition', Controls: ConditionControl, isUsed: ({ sources }) => sources.has('weather') },
  { id: 'battery', Controls: BatteryControls, isUsed: ({ sources }) => sources.has('battery') },
  { id: 'darkMode', Controls: DarkModeControl, isUsed: ({ triggers }) => triggers.has('appearance') },
  {
    id: 'offline',
    Controls: OfflineControl,
    isUsed: ({ sources }) => sources.has('network') || sources.has('weather'),
  },
  { id: 'size', Controls: SizeControl, isUsed: () => true },
];

interface PreviewSheetProps {
  onClose: () => void;
}

export function PreviewSheet({ onClose }: PreviewSheetProps): ReactElement {
  return (
    <CanvasSheet title="Preview any moment" onClose={onClose}>
      <ControlList />
    </CanvasSheet>
  );
}

/** Lists first the controls whose values the template reads. */
function ControlList(): ReactElement {
  const { liveSnapshot, dependencies } = useEditorPreview();
  const { changePreview } = usePreviewCommands();
  const usedGroups = CONTROL_GROUPS.filter(group => group.isUsed(dependencies));
  const unusedGroups = CONTROL_GROUPS.filter(group => !usedGroups.includes(group));

  const renderGroup = ({ id, Controls }: ControlGroup): ReactElement => (
    <Controls key={id} liveSnapshot={liveSnapshot} dependencies={dependencies} onChange={changePreview} />
  );

  return (
    <>
      {usedGroups.map(renderGroup)}
      {unusedGroups.length > 0 && (
        <AppText role="heading" variant="overline" color="textHint" style={styles.unusedHeading}>
          Not used by this design
        </AppText>
      )}
      {unusedGroups.map(renderGroup)}
    </>
  );
}

const styles = StyleSheet.create({
  unusedHeading: { paddingTop: SPACING.section, borderTopWidth: 1, borderColor: COLORS.divider },
});
