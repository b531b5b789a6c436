import { useEffect, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { Scene } from '../../engine/layout/scene';
import { compileTemplate } from '../../engine/template/compileTemplate';
import { applyExampleData } from '../../engine/variables/exampleData';
import type { Renderer } from '../../rendering/Renderer';
import type { WidgetSize } from '../../types/geometry';
import type { Template } from '../../types/template';
import { createSerialQueue, type EnqueueOperation } from '../../utils/createSerialQueue';
import { useLiveSnapshot } from '../useLiveSnapshot';
import { useRuntime } from '../useRuntime';

interface TemplateImageOptions {
  readonly size: WidgetSize;
  /** The width at which the image is displayed; 0 until it is known. */
  readonly displayWidthDp: number;
  /** Whether example values replace the data that is unavailable. */
  readonly allowsExampleData: boolean;
}

interface TemplateImage {
  readonly uri: string;
  readonly description: string;
  readonly hasExampleData: boolean;
}

const drawingQueues = new WeakMap<Renderer, EnqueueOperation>();

/** Encoding blocks the JavaScript thread, so each image gets its own task, and touches are handled between them. */
function enqueueDrawing(renderer: Renderer, draw: () => Promise<void>): Promise<void> {
  const enqueue = drawingQueues.get(renderer) ?? createSerialQueue();
  drawingQueues.set(renderer, enqueue);
  return enqueue(() => new Promise<void>(resolve => setTimeout(resolve, 0)).then(draw));
}

/** A PNG of `template` with live values, drawn again only when its content changes. Null until it is first drawn. */
export function useTemplateImage(
  template: Template,
  { size: { widthDp, heightDp }, displayWidthDp, allowsExampleData }: TemplateImageOptions,
): TemplateImage | 'failed' | null {
  const { renderer } = useRuntime();
  const { dependencies } = compileTemplate(template);
  const liveSnapshot = useLiveSnapshot(dependencies);
  const [image, setImage] = useState<TemplateImage | 'failed' | null>(null);
  const lastDrawing = useRef<{ scene: Scene; density: number } | null>(null);

  useEffect(() => {
    if (!liveSnapshot || displayWidthDp === 0) return;
    let isCurrent = true;
    const density = (PixelRatio.get() * displayWidthDp) / widthDp;
    const example = allowsExampleData ? applyExampleData(liveSnapshot, dependencies) : null;

    function drawImage(scene: Scene): void {
      const previous = lastDrawing.current;
      if (!isCurrent || (previous?.density === density && renderer.areScenesEqual(previous.scene, scene))) return;
      setImage({
        uri: `data:image/png;base64,${renderer.encodeScene(scene, density)}`,
        description: scene.description,
        hasExampleData: example !== null && example.exampleSources.size > 0,
      });
      lastDrawing.current = { scene, density };
    }

    function showFailure(): void {
      if (!isCurrent) return;
      lastDrawing.current = null;
      setImage('failed');
    }

    const snapshot = example?.snapshot ?? liveSnapshot;
    enqueueDrawing(renderer, async () => {
      if (isCurrent) drawImage(await renderer.loadScene(template, snapshot, { widthDp, heightDp }));
    }).catch(showFailure);
    return () => {
      isCurrent = false;
    };
  }, [renderer, template, dependencies, liveSnapshot, widthDp, heightDp, displayWidthDp, allowsExampleData]);

  return image;
}
