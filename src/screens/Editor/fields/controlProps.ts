import type { ReactNode } from 'react';

/** What every direct control takes. */
export interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  /** Called when a tap, a drag or a run of typing is complete. */
  onChangeEnd?: () => void;
  /** Shown at the end of the label line. */
  badge?: ReactNode;
  /** An icon button, shown at the end of the control. */
  accessory?: ReactNode;
}
