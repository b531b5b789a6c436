import type { ReactElement, ReactNode } from 'react';
import { TemplateCheckContext, useIdleTemplateCheck } from '../../../hooks/editor/useTemplateCheck';

interface TemplateCheckProviderProps {
  children: ReactNode;
}

export function TemplateCheckProvider({ children }: TemplateCheckProviderProps): ReactElement {
  return <TemplateCheckContext value={useIdleTemplateCheck()}>{children}</TemplateCheckContext>;
}
