import type { Scene } from '../../engine/layout/scene';
import { MS_PER_HOUR } from '../../engine/time/timeUnits';
import { toWallMs } from '../../engine/time/zones';
import type { Frame, FrameVariant } from '../../types/frame';
import type { Snapshot } from '../../types/snapshot';
import type { WidgetInstance } from '../../types/widgetInstance';
import { hashText } from '../../utils/hashText';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout';
import type { Runtime } from '../runtime';
import type { PlacedWidget, PublishedFrame, PublishedVariant } from './placedWidget';

type RenderRuntime = Pick<Runtime, 'services' | 'renderer'>;

export const PUBLISH_TIMEOUT_MS = 5000;

export interface PublishResult {
  /** What the host now displays. */
  readonly publishedFrame: PublishedFrame;
  /** Whether any image was drawn. */
  readonly isRedrawn: boolean;
}

function getBackgroundTap({ locked, tapAction }: WidgetInstance): Frame['backgroundTap'] {
  return locked ? tapAction : 'openEditor';
}

/** Null for a widget that can change each minute: storing its hash would cost more than it saves. */
function getImageHash(
  { dependencies: { triggers }, hostWidget }: PlacedWidget,
  scenes: readonly Scene[],
): number | null {
  if (triggers.has('minute') || triggers.has('batteryDetail')) return null;
  const images = scenes.map(({ size, commands, assetRevisions }) => [size, commands, assetRevisions]);
  return hashText(JSON.stringify([hostWidget.hostId, hostWidget.density, images]));
}

function encodeVariant(
  { renderer }: RenderRuntime,
  scene: Scene,
  shownVariants: readonly PublishedVariant[],
  density: number,
): { frameVariant: FrameVariant; publishedVariant: PublishedVariant } {
  const { widthDp, heightDp } = scene.size;
  const shown = shownVariants.find(({ scene: { size } }) => size.widthDp === widthDp && size.heightDp === heightDp);
  const baseScene = shown?.baseScene ?? null;
  const image =
    shown && renderer.areScenesEqual(scene, shown.scene)
      ? ({ type: 'unchanged' } as const)
      : renderer.encodeFrameImage(scene, baseScene, density);
  return {
    frameVariant: { widthDp, heightDp, image, tapRegions: scene.tapRegions },
    publishedVariant: { scene, baseScene: image.type === 'full' ? scene : baseScene },
  };
}

async function publishScenes(
  runtime: RenderRuntime,
  widget: PlacedWidget,
  scenes: readonly Scene[],
  shownVariants: readonly PublishedVariant[],
): Promise<{ variants: PublishedVariant[]; isRedrawn: boolean }> {
  const { hostId, density } = widget.hostWidget;
  const variants = scenes.map(scene => encodeVariant(runtime, scene, shownVariants, density));
  const frame: Frame = {
    variants: variants.map(variant => variant.frameVariant),
    description: scenes[0]?.description || widget.template.name,
    backgroundTap: getBackgroundTap(widget.instance),
  };
  const result = await rejectAfterTimeout(runtime.services.widgetHost.publishFrame(hostId, frame), PUBLISH_TIMEOUT_MS);
  if (result === 'baseImageMissing' && shownVariants.length > 0) return publishScenes(runtime, widget, scenes, []);
  return {
    variants: variants.map(variant => variant.publishedVariant),
    isRedrawn: frame.variants.some(variant => variant.image.type !== 'unchanged'),
  };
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

/**
 * A patch covers all that differs from the last full image. Once a clock's hour has changed, that is every digit, so
 * one full image an hour costs less than the larger patches.
 */
function listShownVariants(
  widget: PlacedWidget,
  frame: PublishedFrame,
  epochHour: number,
): readonly PublishedVariant[] {
  const isBaseExpired = widget.dependencies.triggers.has('minute') && frame.epochHour !== epochHour;
  return isBaseExpired ? frame.variants.map(({ scene }) => ({ scene, baseScene: null })) : frame.variants;
}

/**
 * Publishes nothing if nothing visible has changed. Images from an earlier process that are still right are published
 * as `unchanged`, which draws nothing and proves that the host still has them.
 */
export async function publishWidget(
  runtime: RenderRuntime,
  widget: PlacedWidget,
  snapshot: Snapshot,
): Promise<PublishResult> {
  const { hostWidget, instance, template } = widget;
  const { density } = hostWidget;
  const sizes =
    hostWidget.sizes.length > 0 ? hostWidget.sizes : [{ widthDp: template.widthDp, heightDp: template.heightDp }];
  const scenes = await Promise.all(sizes.map(size => runtime.renderer.loadScene(template, snapshot, size)));

  const shownFrame = widget.publishedFrame?.density === density ? widget.publishedFrame : null;
  if (shownFrame && isFrameCurrent(runtime, shownFrame, scenes, instance)) {
    // The renderer returns these scene objects until a value changes, so the next comparison is one of identity.
    const variants = shownFrame.variants.map((variant, index) => ({ ...variant, scene: scenes[index] as Scene }));
    return { publishedFrame: { ...shownFrame, variants }, isRedrawn: false };
  }

  const imageHash = getImageHash(widget, scenes);
  const isShownAlready = imageHash !== null && imageHash === widget.storedImageHash;
  const epochHour = Math.floor(toWallMs(snapshot.nowMs, snapshot.timeZone) / MS_PER_HOUR);
  const storedVariants = isShownAlready ? scenes.map(scene => ({ scene, baseScene: null })) : [];
  const shownVariants = shownFrame ? listShownVariants(widget, shownFrame, epochHour) : storedVariants;
  const { variants, isRedrawn } = await publishScenes(runtime, widget, scenes, shownVariants);
  const backgroundTap = getBackgroundTap(instance);
  return { publishedFrame: { variants, density, imageHash, epochHour, backgroundTap }, isRedrawn };
}
