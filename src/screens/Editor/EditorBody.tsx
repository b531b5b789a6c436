import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Option } from '../../components/option';
import { SegmentedControl } from '../../components/SegmentedControl';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useEditorSelector } from '../../hooks/editor/useEditorState';
import { useLayerCommands } from '../../hooks/editor/useLayerCommands';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { Template } from '../../types/template';
import { CanvasArea } from './canvas/CanvasArea';
import { CustomiseTab } from './customise/CustomiseTab';
import { EditorNotices } from './EditorNotices';
import { LayersTab } from './layers/LayersTab';
import { LayerPropertiesSheet } from './properties/LayerPropertiesSheet';
import { WidgetTab } from './widget/WidgetTab';

type EditorTab = 'customise' | 'layers' | 'widget';

const TAB_OPTIONS: readonly Option<EditorTab>[] = [
  { value: 'customise', label: 'Customise' },
  { value: 'layers', label: 'Layers' },
  { value: 'widget', label: 'Widget' },
];

/** Less height than this means that the keyboard is open or the phone is in landscape. */
const MIN_SPACIOUS_HEIGHT_DP = 470;

/** Samples, and the copies made from them, open on their simple controls. */
function getInitialTab({ variables }: Template): EditorTab {
  return variables.some(variable => variable.type !== 'formula') ? 'customise' : 'layers';
}

export function EditorBody(): ReactElement {
  const initialTab = useEditorSelector(state => getInitialTab(state.savedDraft.template));
  const [tab, setTab] = useState(initialTab);
  const frame = useSafeAreaFrame();
  const [{ width, height }, setSize] = useState({ width: frame.width, height: frame.height });
  const openLayerId = useEditorSelector(state => (state.isPropertiesOpen ? state.selectedLayerId : null));
  const { closeProperties } = useLayerCommands();
  const isPropertiesOpen = openLayerId !== null;
  const isCompact = isPropertiesOpen || height < MIN_SPACIOUS_HEIGHT_DP;
  useHardwareBack(closeProperties, isPropertiesOpen);

  return (
    <View style={styles.fill} onLayout={event => setSize(event.nativeEvent.layout)}>
      <CanvasArea width={width} availableHeight={height} isCompact={isCompact} />
      <View style={styles.fill}>
        <View aria-hidden={isPropertiesOpen} style={[styles.panel, isPropertiesOpen && styles.covered]}>
          {!isCompact && <EditorNotices />}
          <View style={styles.tabs}>
            <SegmentedControl role="tab" options={TAB_OPTIONS} value={tab} onChange={setTab} />
          </View>
          {tab === 'customise' && <CustomiseTab />}
          {tab === 'layers' && <LayersTab />}
          {tab === 'widget' && <WidgetTab />}
        </View>
        {isPropertiesOpen && (
          <View style={StyleSheet.absoluteFill}>
            <LayerPropertiesSheet layerId={openLayerId} onClose={closeProperties} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flex: 1, backgroundColor: COLORS.background },
  covered: { pointerEvents: 'none', borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  tabs: { paddingHorizontal: SPACING.gutter, paddingVertical: 12 },
});
