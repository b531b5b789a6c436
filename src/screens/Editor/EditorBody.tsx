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
import type { CanvasMode } from './canvas/canvasLayout';
import type { CanvasSheetName } from './canvas/CanvasSheet';
import { CheckSheet } from './check/CheckSheet';
import { CustomiseTab } from './customise/CustomiseTab';
import { EditorNotices } from './EditorNotices';
import { LayersTab } from './layers/LayersTab';
import { PausablePreviewProvider } from './PausablePreviewProvider';
import { PreviewSheet } from './preview/PreviewSheet';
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

function getCanvasMode(sheet: CanvasSheetName | 'properties' | null, height: number): CanvasMode {
  if (sheet === 'preview' || sheet === 'check') return 'fixed';
  return sheet === 'properties' || height < MIN_SPACIOUS_HEIGHT_DP ? 'compact' : 'full';
}

export function EditorBody(): ReactElement {
  const initialTab = useEditorSelector(state => getInitialTab(state.savedDraft.template));
  const [tab, setTab] = useState(initialTab);
  const frame = useSafeAreaFrame();
  const [{ width, height }, setSize] = useState({ width: frame.width, height: frame.height });
  const openLayerId = useEditorSelector(state => (state.isPropertiesOpen ? state.selectedLayerId : null));
  const { closeProperties } = useLayerCommands();
  const isPropertiesOpen = openLayerId !== null;
  const [canvasSheet, setCanvasSheet] = useState<CanvasSheetName | null>(null);
  // The properties take the place of a canvas sheet, which returns when they close.
  const sheet = isPropertiesOpen ? 'properties' : canvasSheet;
  const isCovered = sheet !== null;
  const canvasMode = getCanvasMode(sheet, height);
  const closeCanvasSheet = (): void => setCanvasSheet(null);
  useHardwareBack(closeProperties, isPropertiesOpen);

  return (
    <View style={styles.fill} onLayout={event => setSize(event.nativeEvent.layout)}>
      <CanvasArea width={width} availableHeight={height} mode={canvasMode} onOpenSheet={setCanvasSheet} />
      <View style={styles.fill}>
        <View aria-hidden={isCovered} style={[styles.panel, isCovered && styles.covered]}>
          {canvasMode === 'full' && <EditorNotices />}
          <View style={styles.tabs}>
            <SegmentedControl role="tab" options={TAB_OPTIONS} value={tab} onChange={setTab} />
          </View>
          <PausablePreviewProvider isPaused={isCovered}>
            {tab === 'customise' && <CustomiseTab />}
            {tab === 'layers' && <LayersTab />}
            {tab === 'widget' && <WidgetTab />}
          </PausablePreviewProvider>
        </View>
        {isCovered && (
          <View style={StyleSheet.absoluteFill}>
            {isPropertiesOpen && <LayerPropertiesSheet layerId={openLayerId} onClose={closeProperties} />}
            {sheet === 'preview' && <PreviewSheet onClose={closeCanvasSheet} />}
            {sheet === 'check' && <CheckSheet onClose={closeCanvasSheet} />}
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
