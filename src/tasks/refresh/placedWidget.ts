import type { Scene } from '../../engine/layout/scene';
import type { WidgetSchedule } from '../../engine/scheduling/createRefreshPlan';
import type { HostWidget } from '../../services/WidgetHost';
import type { Frame } from '../../types/frame';
import type { Template } from '../../types/template';
import type { WidgetInstance } from '../../types/widgetInstance';

export interface PublishedVariant {
  readonly scene: Scene;
  /** The scene of the last full image, which patches refer to; null if the next image must be a full one. */
  readonly baseScene: Scene | null;
}

/** What the host displays for a widget. */
export interface PublishedFrame {
  readonly variants: readonly PublishedVariant[];
  readonly density: number;
  readonly imageHash: number | null;
  /** The local hour in which the frame was published, counted from the epoch. */
  readonly epochHour: number;
  readonly backgroundTap: Frame['backgroundTap'];
}

/** A host widget with a template, and what the refresh task remembers about it while the process lives. */
export interface PlacedWidget extends WidgetSchedule {
  readonly hostWidget: HostWidget;
  readonly instance: WidgetInstance;
  readonly template: Template;
  /** The saved locations whose forecast the template shows. */
  readonly weatherLocationIds: readonly string[];
  /** Null if the next frame must consist of full images. */
  readonly publishedFrame: PublishedFrame | null;
  /** The hash of the images that an earlier process published, until this process has refreshed the widget. */
  readonly storedImageHash: number | null;
  /** The number of refreshes in a row that failed. */
  readonly failureCount: number;
}
