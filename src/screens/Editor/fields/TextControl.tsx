import type { ReactElement } from 'react';
import { TextField } from '../../../components/TextField';
import type { ControlProps } from './controlProps';
import { FieldFrame } from './FieldFrame';
import { useTypedText } from './useTypedText';

interface TextControlProps extends ControlProps<string> {
  /** Returns the error for text that must not be stored. */
  getError: (text: string) => string | null;
}

/** Plain text, which is never parsed as an expression. */
export function TextControl({
  label,
  value,
  onChange,
  onChangeEnd,
  badge,
  accessory,
  getError,
}: TextControlProps): ReactElement {
  const input = useTypedText({
    value,
    formatValue: text => text,
    parseText: text => {
      const error = getError(text);
      return error === null ? { value: text } : { error };
    },
    onChange,
    onChangeEnd,
  });

  return (
    <FieldFrame label={label} badge={badge}>
      <TextField label={label} isLabelHidden {...input} trailing={accessory} />
    </FieldFrame>
  );
}
