import type { TemplateVariable } from '../../../types/templateVariable';
import { getLiteralNumber } from '../fields/trailingOffset';
import { createVariableName, getVariableNameError } from './variableNames';

/** The texts of the form that adds or edits a variable. */
export interface VariableForm {
  readonly label: string;
  /** Null until the user types a name; it then follows the label. */
  readonly name: string | null;
  readonly min: string;
  readonly max: string;
}

/** In the user's words. */
export type VariableFormErrors = Partial<Record<keyof VariableForm, string | null>>;

export interface VariableFormResult {
  readonly variable: TemplateVariable;
  readonly errors: VariableFormErrors;
  readonly isValid: boolean;
}

function getRangeErrors(min: number | null, max: number | null): VariableFormErrors {
  if (min === null) return { min: 'Enter a number.' };
  if (max === null) return { max: 'Enter a number.' };
  return max > min ? {} : { max: `Enter more than ${min}.` };
}

/** Applies `form` to `base`. A formula has no control, so its label is its name. */
export function readVariableForm(
  form: VariableForm,
  base: TemplateVariable,
  otherVariables: readonly TemplateVariable[],
): VariableFormResult {
  const typedLabel = base.type === 'formula' ? '' : form.label.trim();
  const name = form.name?.trim() ?? (typedLabel === '' ? '' : createVariableName(typedLabel, otherVariables));
  const label = base.type === 'formula' ? name : typedLabel;
  const [min, max] = [getLiteralNumber(form.min), getLiteralNumber(form.max)];

  const errors = {
    label: label === '' ? 'Enter a label.' : null,
    name: getVariableNameError(name, otherVariables),
    ...(base.type === 'number' && getRangeErrors(min, max)),
  };
  const range = base.type === 'number' && min !== null && max !== null && { min, max };
  return { variable: { ...base, name, label, ...range }, errors, isValid: !Object.values(errors).some(Boolean) };
}
