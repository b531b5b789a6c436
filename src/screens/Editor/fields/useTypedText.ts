import { useState } from 'react';

export type ParseResult<Value> = { readonly value: Value } | { readonly error: string };

interface TypedTextOptions<Value> {
  readonly value: Value;
  readonly formatValue: (value: Value) => string;
  readonly parseText: (text: string) => ParseResult<Value>;
  readonly onChange: (value: Value) => void;
  readonly onChangeEnd?: () => void;
}

interface TypedText {
  readonly value: string;
  readonly error: string | null;
  readonly onChangeText: (text: string) => void;
  readonly onBlur: () => void;
}

/**
 * Returns the props of a text input for a parsed value. Valid text is stored at once but stays as typed, so it is never
 * reformatted under the cursor. Invalid text stays with its error until it is corrected or `value` changes.
 */
export function useTypedText<Value>(options: TypedTextOptions<Value>): TypedText {
  const { value, formatValue, parseText, onChange, onChangeEnd } = options;
  const [typed, setTyped] = useState<{ text: string; value: Value; error: string | null } | null>(null);
  if (typed && typed.value !== value) setTyped(null);

  return {
    value: typed?.text ?? formatValue(value),
    error: typed?.error ?? null,
    onChangeText: text => {
      const result = parseText(text);
      setTyped({ text, value, error: null, ...result });
      if ('value' in result) onChange(result.value);
    },
    onBlur: () => {
      if (!typed?.error) setTyped(null);
      onChangeEnd?.();
    },
  };
}
