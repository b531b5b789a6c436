export type TemplateVariableType = 'color' | 'number' | 'text' | 'font' | 'boolean' | 'date' | 'location' | 'formula';

export interface TemplateVariable {
  /** Referenced as `{var.NAME}`. */
  readonly name: string;
  readonly label: string;
  readonly type: TemplateVariableType;
  /**
   * Field source for `formula`; a literal that is never parsed for every other type. A `date` is a countdown
   * target; a `location` is a location id, or empty for the first saved location.
   */
  readonly value: string | number | boolean;
  /** Slider range of a `number` variable. */
  readonly min?: number;
  readonly max?: number;
}
