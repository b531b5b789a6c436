import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Guide } from '../../../engine/editing/canvas/snapping';
import type { Viewport } from '../../../engine/editing/canvas/viewport';
import type { Scene } from '../../../engine/layout/scene';
import { useSelectedLayerId } from '../../../hooks/editor/useEditorState';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Rectangle } from '../../../types/geometry';
import { SelectionOverlay } from './SelectionOverlay';

interface SceneCanvasProps {
  scene: Scene;
  viewport: Viewport;
  visibleArea: Rectangle;
  guides: readonly Guide[];
}

/** Draws the scene with the renderer that draws the placed widget. Zooming and selecting replay the recording. */
export function SceneCanvas({ scene, viewport, visibleArea, guides }: SceneCanvasProps): ReactElement {
  const { services, renderer } = useRuntime();
  const selectedLayerId = useSelectedLayerId();
  const picture = useMemo(() => {
    const { skia } = services;
    const recorder = skia.PictureRecorder();
    renderer.drawScene(recorder.beginRecording(skia.XYWHRect(0, 0, scene.size.widthDp, scene.size.heightDp)), scene);
    return recorder.finishRecordingAsPicture();
  }, [services, renderer, scene]);
  const { origin, scale } = viewport;

  return (
    <Canvas style={styles.canvas}>
      <Group transform={[{ translateX: origin.x }, { translateY: origin.y }, { scale }]}>
        <Picture picture={picture} />
      </Group>
      <SelectionOverlay
        scene={scene}
        selectedLayerId={selectedLayerId}
        viewport={viewport}
        visibleArea={visibleArea}
        guides={guides}
      />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
});
