import { z } from 'zod';
import { compileField } from '../../src/engine/expression/compileField';
import { declareVariable } from '../../src/engine/expression/declareVariable';
import { createPreviewContext } from '../../src/engine/expression/evaluationContext';
import { isExpressionError } from '../../src/engine/expression/expressionError';
import { convertToDisplayText } from '../../src/engine/expression/fieldResults';
import { createRootScope, type Scope } from '../../src/engine/expression/scope';
import type { Skia } from '../../src/rendering/skiaTypes';
import { createRuntimeFromState } from './createRuntimeFromState';

export interface SourceResult {
  /** What a text layer would show. */
  readonly text: string;
  readonly error: string | null;
}

const WIDGET_SIZE = { widthDp: 360, heightDp: 180 };

const casesSchema = z.array(z.object({ state: z.unknown(), sources: z.array(z.string()) }));

async function evaluateSources(stateJson: unknown, sources: readonly string[], skia: Skia): Promise<SourceResult[]> {
  const { snapshot, variables } = await createRuntimeFromState(stateJson, skia);
  const scope = variables.reduce<Scope>(declareVariable, createRootScope());
  const context = createPreviewContext(snapshot, WIDGET_SIZE, scope);
  return sources.map(source => {
    const result = compileField(source, 'text', scope).evaluate(context);
    return { text: convertToDisplayText(result, snapshot), error: isExpressionError(result) ? result.message : null };
  });
}

/** `casesJson` is `[{state, sources}]`. Each state starts a fresh runtime. Throws if the input is invalid. */
export async function evaluateCases(casesJson: unknown, skia: Skia): Promise<SourceResult[][]> {
  const cases = casesSchema.safeParse(casesJson);
  if (!cases.success) {
    throw new Error(`The input must be [{state, sources}]:\n${z.prettifyError(cases.error)}`);
  }

  const results: SourceResult[][] = [];
  for (const { state, sources } of cases.data) {
    results.push(await evaluateSources(state, sources, skia));
  }
  return results;
}
