import type { ResolvedTemplate } from '../template/evaluateTemplate';
import type { ResolvedLayer } from '../template/resolvedLayer';
import type { Diagnostic } from './scene';

/** Returns the first error of each property, whichever repetition of a series it occurs in. */
export function collectDiagnostics(template: ResolvedTemplate): Diagnostic[] {
  const diagnosticsByProperty = new Map<string, Diagnostic>();

  function addDiagnostic(diagnostic: Diagnostic): void {
    const key = `${diagnostic.property} ${diagnostic.layerId ?? ''}`;
    diagnosticsByProperty.set(key, diagnosticsByProperty.get(key) ?? diagnostic);
  }

  function visitLayers(layers: readonly ResolvedLayer[]): void {
    for (const { diagnostics, compiled, children } of layers) {
      diagnostics.forEach(addDiagnostic);
      if (compiled.body) {
        compiled.body.diagnostics.forEach(addDiagnostic);
        visitLayers(children);
      }
    }
  }

  template.compiled.diagnostics.forEach(addDiagnostic);
  visitLayers(template.layers);
  return [...diagnosticsByProperty.values()];
}
