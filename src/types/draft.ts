import type { Layer } from './layer';
import type { Template } from './template';
import type { TemplateVariable } from './templateVariable';
import type { WidgetInstance } from './widgetInstance';

export type InstanceSettings = Pick<WidgetInstance, 'tapAction' | 'locked'>;

/** Everything that the Editor changes and Save writes. */
export interface Draft extends InstanceSettings {
  readonly template: Template;
}

/** What the Editor was opened for. */
export interface EditorTarget {
  /** Null for a template that started as Blank and has not been saved. */
  readonly templateId: string | null;
  /** Null if the template is edited without a widget. */
  readonly hostId: number | null;
}

export interface StoredDraft extends EditorTarget {
  /** Derived from the target, so each target has at most one stored draft. */
  readonly id: string;
  readonly draft: Draft;
  readonly updatedAtMs: number;
}

export interface LayerClipboard {
  readonly layer: Layer;
  /** The variables that `layer` reads, directly or through a formula, in evaluation order. */
  readonly variables: readonly TemplateVariable[];
}
