import type { CheckState } from './checkStates';

/** Most severe first. */
export const FINDING_TYPES = ['error', 'clippedText', 'outsideWidget', 'lowContrast'] as const;
export type FindingType = (typeof FINDING_TYPES)[number];

/** A fault of one scene. */
export interface SceneFinding {
  readonly type: FindingType;
  /** Null for an error in a variable of the template. */
  readonly layerId: string | null;
  /** One sentence for the user. It names neither the layer nor the state. */
  readonly message: string;
}

export interface Finding extends SceneFinding {
  /** The same for the same fault in every state and in every check. */
  readonly id: string;
  /** The first state that has the fault. */
  readonly state: CheckState;
}

/** Appends the faults that `findings` does not have yet, and keeps the list sorted by `FINDING_TYPES`. */
export function mergeFindings(
  findings: readonly Finding[],
  sceneFindings: readonly SceneFinding[],
  state: CheckState,
): readonly Finding[] {
  const findingsById = new Map(findings.map(finding => [finding.id, finding]));
  for (const finding of sceneFindings) {
    // A layer can have several errors, but its other messages differ only in the text or ratio that they quote.
    const id = [finding.type, finding.layerId, finding.type === 'error' ? finding.message : ''].join(' ');
    if (!findingsById.has(id)) {
      findingsById.set(id, { ...finding, id, state });
    }
  }
  const merged = [...findingsById.values()];
  return FINDING_TYPES.flatMap(type => merged.filter(finding => finding.type === type));
}
