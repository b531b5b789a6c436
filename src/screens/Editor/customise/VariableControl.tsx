import type { ReactElement } from 'react';
import { CLEAR_COLOR } from '../../../constants/presetColors';
import { getSliderStep } from '../../../engine/editing/fields/fieldNumbers';
import { getFieldLengthError } from '../../../engine/editing/fields/fieldValues';
import { getLiteralNumber } from '../../../engine/editing/fields/trailingOffset';
import { DEFAULT_NUMBER_RANGE } from '../../../engine/editing/variables/variableLists';
import { parseColor } from '../../../engine/expression/colors';
import { convertToCondition } from '../../../engine/expression/fieldResults';
import { UNBOUNDED } from '../../../engine/template/propertyBuilders';
import type { TemplateVariable } from '../../../types/templateVariable';
import { ColorControl } from '../fields/ColorControl';
import type { ControlProps } from '../fields/controlProps';
import { DateField } from '../fields/DateField';
import { FontField } from '../fields/FontField';
import { LocationField } from '../fields/LocationField';
import { NumberControl } from '../fields/NumberControl';
import { TextControl } from '../fields/TextControl';
import { ToggleControl } from '../fields/ToggleControl';

interface VariableControlProps extends Omit<ControlProps<TemplateVariable['value']>, 'value'> {
  /** Not a formula. */
  variable: TemplateVariable;
}

export function VariableControl({ variable, ...controlProps }: VariableControlProps): ReactElement {
  const text = String(variable.value);

  switch (variable.type) {
    case 'color':
      // Only an edited file can hold a value that is not a colour.
      return <ColorControl {...controlProps} value={parseColor(text) ?? CLEAR_COLOR} firstSwatches="presets" />;
    case 'number': {
      const { min = DEFAULT_NUMBER_RANGE.min, max = DEFAULT_NUMBER_RANGE.max } = variable;
      const format = { range: { min, max, step: getSliderStep(min, max) }, bounds: UNBOUNDED };
      return <NumberControl {...controlProps} value={getLiteralNumber(text) ?? min} format={format} />;
    }
    case 'boolean':
      return <ToggleControl {...controlProps} value={convertToCondition(variable.value) === true} />;
    case 'font':
      return <FontField {...controlProps} value={text} />;
    case 'date':
      return <DateField {...controlProps} value={text} />;
    case 'location':
      return <LocationField {...controlProps} value={text} />;
    default:
      return <TextControl {...controlProps} value={text} getError={getFieldLengthError} />;
  }
}
