import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Backdrop, type BackdropName } from '../../../components/Backdrop';
import { RADII } from '../../../constants/theme';
import { FITTED_CAMERA, getViewport } from '../../../engine/editing/viewport';
import { useEditorPreview } from '../../../hooks/editor/useEditorPreview';
import { useLayerDrag } from '../../../hooks/editor/useLayerDrag';
import { CanvasControls } from './CanvasControls';
import { getCanvasLayout } from './canvasLayout';
import { SceneCanvas } from './SceneCanvas';
import { useCanvasGesture } from './useCanvasGesture';

const NEXT_BACKDROPS: Readonly<Record<BackdropName, BackdropName>> = { forest: 'dusk', dusk: 'dawn', dawn: 'forest' };

interface CanvasAreaProps {
  width: number;
  /** The height that the canvas shares with the tabs. */
  availableHeight: number;
  /** Leaves out the controls, to make room for a sheet or the keyboard. */
  isCompact: boolean;
}

export function CanvasArea({ width, availableHeight, isCompact }: CanvasAreaProps): ReactElement {
  const { scene, size } = useEditorPreview();
  const [backdrop, setBackdrop] = useState<BackdropName>('forest');
  const [camera, setCamera] = useState(FITTED_CAMERA);
  const { visibleArea, fitArea } = getCanvasLayout(size, width, availableHeight, isCompact);
  const viewport = getViewport(size, fitArea, camera);
  const layerDrag = useLayerDrag(viewport, visibleArea);
  const gesture = useCanvasGesture({ size, fitArea, camera, layerDrag, onCameraChange: setCamera });
  const handleChangeBackdrop = useCallback(() => setBackdrop(name => NEXT_BACKDROPS[name]), []);
  const handleResetZoom = useCallback(() => setCamera(FITTED_CAMERA), []);

  return (
    <Backdrop name={backdrop} style={isCompact && styles.behindSheet}>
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
      {!isCompact && (
        <CanvasControls
          isZoomed={camera.zoom > 1}
          onChangeBackdrop={handleChangeBackdrop}
          onResetZoom={handleResetZoom}
        />
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  // The backdrop shows around the rounded corners of a sheet.
  behindSheet: { paddingBottom: RADII.sheet, marginBottom: -RADII.sheet },
});
