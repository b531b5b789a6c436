import { createContext, useCallback, useEffect, useMemo, useState } from 'react';
import type { Finding } from '../../engine/check/finding';
import { checkTemplate } from '../../tasks/check/checkTemplate';
import type { Template } from '../../types/template';
import { useIsAppActive } from '../useIsAppActive';
import { useIsScreenFocused } from '../useIsScreenFocused';
import { useRequiredContext } from '../useRequiredContext';
import { useRuntime } from '../useRuntime';
import { useStoredData } from '../useStoredData';
import { useEditorPreview } from './useEditorPreview';
import { useDraftTemplate } from './useEditorState';

// React Native provides this global, but its type definitions omit it.
declare function requestIdleCallback(callback: () => void): number;

/** The time without an edit after which a check starts. */
export const CHECK_DELAY_MS = 600;

/** A result stays until the next check replaces it, so `pending` occurs only at the start and after a retry. */
export type CheckResult =
  { readonly status: 'pending' | 'failed' } | { readonly status: 'done'; readonly findings: readonly Finding[] };

export interface TemplateCheck {
  readonly result: CheckResult;
  /** Whether the draft has changed since `result`. */
  readonly isOutdated: boolean;
  retryCheck(): void;
}

interface CompletedCheck {
  readonly template: Template;
  readonly result: CheckResult;
}

const PENDING_RESULT: CheckResult = { status: 'pending' };

export const TemplateCheckContext = createContext<TemplateCheck | null>(null);

export function useTemplateCheck(): TemplateCheck {
  return useRequiredContext(TemplateCheckContext, 'TemplateCheckContext');
}

function waitUntilIdle(): Promise<void> {
  return new Promise(resolve => requestIdleCallback(() => resolve()));
}

/** Checks the draft in idle time. The next edit aborts the check, as does leaving the screen or the app. */
export function useIdleTemplateCheck(): TemplateCheck {
  const runtime = useRuntime();
  const template = useDraftTemplate();
  const { liveSnapshot, liveSize } = useEditorPreview();
  const fonts = useStoredData('fonts');
  const iconSets = useStoredData('iconSets');
  const isFocused = useIsScreenFocused();
  const isAppActive = useIsAppActive();
  const [completedCheck, setCompletedCheck] = useState<CompletedCheck | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(() => {
      checkTemplate(runtime, template, liveSnapshot, { size: liveSize, signal, waitUntilIdle }).then(
        findings => findings && setCompletedCheck({ template, result: { status: 'done', findings } }),
        () => !signal.aborted && setCompletedCheck({ template, result: { status: 'failed' } }),
      );
    }, CHECK_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [runtime, template, liveSnapshot, liveSize, fonts, iconSets, isFocused, isAppActive, retryCount]);

  const retryCheck = useCallback(() => {
    setCompletedCheck(null);
    setRetryCount(count => count + 1);
  }, []);

  const result = completedCheck?.result ?? PENDING_RESULT;
  const isOutdated = completedCheck !== null && completedCheck.template !== template;
  return useMemo(() => ({ result, isOutdated, retryCheck }), [result, isOutdated, retryCheck]);
}
