import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Backdrop, type BackdropName } from '../../../components/Backdrop';
import { RADII } from '../../../constants/theme';
import { FITTED_CAMERA, getViewport } from '../../../engine/editing/canvas/viewport';
import { useEditorPreview } from '../../../hooks/editor/useEditorPreview';
import { useLayerDrag } from '../../../hooks/editor/useLayerDrag';
import { useIsPreviewActive } from '../../../hooks/editor/usePreviewState';
import { PREVIEW_BAR_HEIGHT_DP, PreviewBar } from '../preview/PreviewBar';
import { CanvasControls } from './CanvasControls';
import { getCanvasLayout, type CanvasMode } from './canvasLayout';
import type { CanvasSheetName } from './CanvasSheet';
import { SceneCanvas } from './SceneCanvas';
import { useCanvasGesture } from './useCanvasGesture';

const NEXT_BACKDROPS: Readonly<Record<BackdropName, BackdropName>> = { forest: 'dusk', dusk: 'dawn', dawn: 'forest' };

interface CanvasAreaProps {
  width: number;
  /** The height that the canvas shares with the tabs. */
  availableHeight: number;
  mode: CanvasMode;
  /** Must keep its identity. */
  onOpenSheet: (name: CanvasSheetName) => void;
}

export function CanvasArea({ width, availableHeight, mode, onOpenSheet }: CanvasAreaProps): ReactElement {
  const { scene, size, snapshot } = useEditorPreview();
  // Above a preview's controls the bar is permanent, so that the first change does not move them.
  const hasPreviewBar = useIsPreviewActive() || mode === 'fixed';
  const sharedHeight = availableHeight - (hasPreviewBar ? PREVIEW_BAR_HEIGHT_DP : 0);
  const [backdrop, setBackdrop] = useState<BackdropName>('forest');
  const [camera, setCamera] = useState(FITTED_CAMERA);
  const { visibleArea, fitArea } = getCanvasLayout(size, width, sharedHeight, mode);
  const viewport = getViewport(size, fitArea, camera);
  const layerDrag = useLayerDrag(viewport, visibleArea);
  const gesture = useCanvasGesture({ size, fitArea, camera, layerDrag, onCameraChange: setCamera });
  const handleChangeBackdrop = useCallback(() => setBackdrop(name => NEXT_BACKDROPS[name]), []);
  const handleResetZoom = useCallback(() => setCamera(FITTED_CAMERA), []);

  return (
    <Backdrop name={backdrop} style={mode !== 'full' && styles.behindSheet}>
      {hasPreviewBar && <PreviewBar snapshot={snapshot} />}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Widget preview. ${scene.description}`}
          collapsable={false}
          style={{ height: visibleArea.height }}
        >
          <SceneCanvas scene={scene} viewport={viewport} visibleArea={visibleArea} guides={layerDrag.guides} />
        </View>
      </GestureDetector>
      {mode === 'full' && (
        <CanvasControls
          isZoomed={camera.zoom > 1}
          onChangeBackdrop={handleChangeBackdrop}
          onResetZoom={handleResetZoom}
          onOpenSheet={onOpenSheet}
        />
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  // The backdrop shows around the rounded corners of a sheet.
  behindSheet: { paddingBottom: RADII.sheet, marginBottom: -RADII.sheet },
});
