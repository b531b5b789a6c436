import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/** Copies `text` to the clipboard. `label` names the text in the confirmation. */
export function useCopyText(): (label: string, text: string) => void {
  const { clipboard } = useRuntime().services;
  const showToast = useToast();
  return (label, text) => {
    clipboard.copyText(text);
    showToast(`${label} copied`);
  };
}
