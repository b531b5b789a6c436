import type { WidgetSize } from './geometry';
import type { Layer } from './layer';
import type { TemplateVariable } from './templateVariable';

export type TemplateSource = 'sample' | 'user' | 'theme';

/** A parsed template: every omitted property has its default. */
export interface Template extends WidgetSize {
  readonly id: string;
  readonly name: string;
  readonly source: TemplateSource;
  readonly themeId: string | null;
  /** Groups templates in the picker; empty if there is none. */
  readonly category: string;
  readonly scaleMode: 'fit' | 'adaptive' | 'responsive';
  readonly variables: readonly TemplateVariable[];
  readonly layers: readonly Layer[];
  /** Format version. */
  readonly version: number;
  /** ISO 8601, UTC. */
  readonly updatedAt: string;
}
