import type { Scene } from '../../engine/layout/scene';
import type { Frame, FrameVariant } from '../../types/frame';
import type { Snapshot } from '../../types/snapshot';
import type { WidgetInstance } from '../../types/widgetInstance';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout';
import type { Runtime } from '../runtime';
import type { PlacedWidget, PublishedFrame, PublishedVariant } from './placedWidget';

type RenderRuntime = Pick<Runtime, 'services' | 'renderer'>;

export const PUBLISH_TIMEOUT_MS = 5000;

function getBackgroundTap({ locked, tapAction }: WidgetInstance): Frame['backgroundTap'] {
  return locked ? tapAction : 'openEditor';
}

function encodeVariant(
  { renderer }: RenderRuntime,
  scene: Scene,
  baseFrame: PublishedFrame | null,
  density: number,
): { frameVariant: FrameVariant; publishedVariant: PublishedVariant } {
  const { widthDp, heightDp } = scene.size;
  const previous = baseFrame?.variants.find(
    ({ scene: { size } }) => size.widthDp === widthDp && size.heightDp === heightDp,
  );
  const image =
    previous && renderer.areScenesEqual(scene, previous.scene)
      ? ({ type: 'unchanged' } as const)
      : renderer.encodeFrameImage(scene, previous?.baseScene ?? null, density);
  return {
    frameVariant: { widthDp, heightDp, image, tapRegions: scene.tapRegions },
    publishedVariant: { scene, baseScene: previous && image.type !== 'full' ? previous.baseScene : scene },
  };
}

async function publishScenes(
  runtime: RenderRuntime,
  widget: PlacedWidget,
  scenes: readonly Scene[],
  baseFrame: PublishedFrame | null,
): Promise<PublishedFrame> {
  const { hostId, density } = widget.hostWidget;
  const backgroundTap = getBackgroundTap(widget.instance);
  const variants = scenes.map(scene => encodeVariant(runtime, scene, baseFrame, density));
  const frame: Frame = {
    variants: variants.map(variant => variant.frameVariant),
    description: scenes[0]?.description || widget.template.name,
    backgroundTap,
  };
  const result = await rejectAfterTimeout(runtime.services.widgetHost.publishFrame(hostId, frame), PUBLISH_TIMEOUT_MS);
  if (result === 'baseImageMissing' && baseFrame) return publishScenes(runtime, widget, scenes, null);
  return { variants: variants.map(variant => variant.publishedVariant), density, backgroundTap };
}

function isFrameCurrent(
  { renderer }: RenderRuntime,
  frame: PublishedFrame,
  scenes: readonly Scene[],
  instance: WidgetInstance,
): boolean {
  return (
    isDeepEqual(frame.backgroundTap, getBackgroundTap(instance)) &&
    frame.variants.length === scenes.length &&
    frame.variants.every((variant, index) => scenes[index] && renderer.areScenesEqual(scenes[index], variant.scene))
  );
}

/** Resolves to what the host now displays: `widget.publishedFrame` itself if nothing visible has changed. */
export async function publishWidget(
  runtime: RenderRuntime,
  widget: PlacedWidget,
  snapshot: Snapshot,
): Promise<PublishedFrame> {
  const { hostWidget, template, publishedFrame } = widget;
  const sizes =
    hostWidget.sizes.length > 0 ? hostWidget.sizes : [{ widthDp: template.widthDp, heightDp: template.heightDp }];
  const scenes = await Promise.all(sizes.map(size => runtime.renderer.loadScene(template, snapshot, size)));

  const baseFrame = publishedFrame?.density === hostWidget.density ? publishedFrame : null;
  if (baseFrame && isFrameCurrent(runtime, baseFrame, scenes, widget.instance)) return baseFrame;
  return publishScenes(runtime, widget, scenes, baseFrame);
}
