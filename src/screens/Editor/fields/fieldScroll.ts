import { createContext } from 'react';
import type { View } from 'react-native';
import { useRequiredContext } from '../../../hooks/useRequiredContext';

export interface FieldScroll {
  /** The expression field that was focused last. It keeps its key row, so a blur never moves the layout. */
  readonly activeFieldId: string | null;
  readonly activateField: (fieldId: string) => void;
  /** Scrolls `field` into view, now and whenever the viewport or the content resizes. Returns the function that stops. */
  readonly keepFieldVisible: (field: View) => () => void;
}

export const FieldScrollContext = createContext<FieldScroll | null>(null);

export function useFieldScroll(): FieldScroll {
  return useRequiredContext(FieldScrollContext, 'FieldScrollContext');
}
