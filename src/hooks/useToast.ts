import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
}

export type ShowToast = (message: string, action?: ToastAction) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** A toast appears behind an open `Sheet`; use a `Notice` inside one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
