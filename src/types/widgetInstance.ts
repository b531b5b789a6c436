import type { Action } from './action';
import type { WidgetSize } from './geometry';

export type WidgetSurface = 'home' | 'lock' | 'launcher';

export interface WidgetInstance extends WidgetSize {
  readonly id: string;
  /** Android's widget id, or a reserved id from `constants/hostIds`. */
  readonly hostId: number;
  readonly templateId: string;
  readonly surface: WidgetSurface;
  readonly locked: boolean;
  readonly tapAction: Action | null;
  /** ISO 8601, UTC. */
  readonly createdAt: string;
}
