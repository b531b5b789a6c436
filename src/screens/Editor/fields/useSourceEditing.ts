import { useRef, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { getFieldLengthError } from '../../../engine/editing/fields/fieldValues';
import type { SourceRange } from '../../../engine/expression/expressionError';

interface SourceEditing {
  readonly inputRef: RefObject<TextInput | null>;
  readonly inputProps: Pick<TextInputProps, 'selection' | 'onChangeText' | 'onSelectionChange'>;
  /** The end of the source until the input has reported a cursor. */
  readonly selectedRange: SourceRange;
  /** Set after a change has been refused. */
  readonly lengthError: string | null;
  readonly setSource: (source: string, cursorIndex: number) => void;
  /** The cursor goes to `cursorIndex`, by default the end of the replacement. */
  readonly replaceRange: (range: SourceRange, replacement: string, cursorIndex?: number) => void;
}

/** Tracks the cursor of an input. The `selection` prop is set only for an insertion, so it never fights typing. */
export function useSourceEditing(source: string, onChange: (source: string) => void): SourceEditing {
  const inputRef = useRef<TextInput>(null);
  const [cursor, setCursor] = useState({ start: Infinity, end: Infinity, isRequested: false });
  const [lengthError, setLengthError] = useState<string | null>(null);

  const changeSource = (nextSource: string): boolean => {
    const error = getFieldLengthError(nextSource);
    setLengthError(error);
    if (error === null) onChange(nextSource);
    return error === null;
  };

  const setSource = (nextSource: string, cursorIndex: number): void => {
    if (changeSource(nextSource)) setCursor({ start: cursorIndex, end: cursorIndex, isRequested: true });
  };

  const startIndex = Math.min(cursor.start, cursor.end, source.length);
  const endIndex = Math.min(Math.max(cursor.start, cursor.end), source.length);

  return {
    inputRef,
    inputProps: {
      selection: cursor.isRequested ? { start: startIndex, end: endIndex } : undefined,
      onChangeText: text => {
        setCursor(previous => ({ ...previous, isRequested: false }));
        changeSource(text);
      },
      onSelectionChange: event => setCursor({ ...event.nativeEvent.selection, isRequested: false }),
    },
    selectedRange: { startIndex, endIndex },
    lengthError,
    setSource,
    replaceRange: (range, replacement, cursorIndex = range.startIndex + replacement.length) =>
      setSource(source.slice(0, range.startIndex) + replacement + source.slice(range.endIndex), cursorIndex),
  };
}
