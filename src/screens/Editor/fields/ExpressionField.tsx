import { useId, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { inputBoxStyles } from '../../../components/inputBoxStyles';
import { compileField } from '../../../engine/expression/compileField';
import { getCompletions } from '../../../engine/expression/editor/getCompletions';
import { insertSnippet } from '../../../engine/expression/editor/insertSnippet';
import { isExpressionError, type SourceRange } from '../../../engine/expression/expressionError';
import type { FieldEnvironment } from '../../../engine/template/fieldEnvironment';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { VariableBrowser } from '../variableBrowser/VariableBrowser';
import { CompletionRow } from './CompletionRow';
import type { ControlProps } from './controlProps';
import { describeResult, FIELD_TYPES, type ResultRole } from './describeResult';
import { ExpressionKeyRow } from './ExpressionKeyRow';
import { FieldFrame } from './FieldFrame';
import { useFieldScroll } from './fieldScroll';
import { ResultLine } from './ResultLine';
import { ResultNotes } from './ResultNotes';
import { SourceInput } from './SourceInput';
import { useSourceEditing } from './useSourceEditing';

interface ExpressionFieldProps extends Omit<ControlProps<string>, 'badge'> {
  role: ResultRole;
  environment: FieldEnvironment;
  placeholder?: string;
}

export function ExpressionField(props: ExpressionFieldProps): ReactElement {
  const { label, value: source, onChange, onChangeEnd, accessory, role, placeholder } = props;
  const { scope, context } = props.environment;
  const fieldType = FIELD_TYPES[role];
  const fieldId = useId();
  const { activeFieldId, activateField } = useFieldScroll();
  const { inputRef, inputProps, selectedRange, lengthError, setSource, replaceRange } = useSourceEditing(
    source,
    onChange,
  );
  const [isFocused, setIsFocused] = useState(false);
  const [isBrowserOpen, setIsBrowserOpen] = useState(false);

  const field = useMemo(() => compileField(source, fieldType, scope), [source, fieldType, scope]);
  const result = useMemo(() => describeResult(role, field.evaluate(context), context.snapshot), [role, field, context]);
  const error = isExpressionError(result) ? result : null;
  const isActive = activeFieldId === fieldId;
  const completions = isActive
    ? getCompletions(source, selectedRange.endIndex, fieldType, scope, context.snapshot.locations)
    : [];

  const handleFocus = (): void => {
    setIsFocused(true);
    activateField(fieldId);
  };

  const handleBlur = (): void => {
    setIsFocused(false);
    onChangeEnd?.();
  };

  const typeText = (range: SourceRange, text: string, cursorIndex?: number): void => {
    inputRef.current?.focus();
    replaceRange(range, text, cursorIndex);
  };

  const handleKeyPress = useStableCallback((key: string) => typeText(selectedRange, key));

  const handleApplyFix = (range: SourceRange, replacement: string): void => {
    replaceRange(range, replacement);
    onChangeEnd?.();
  };

  const handleBrowserOpen = (): void => {
    Keyboard.dismiss();
    setIsBrowserOpen(true);
  };

  const handleInsert = (text: string, kind: 'reference' | 'function'): void => {
    const insertion = insertSnippet(source, selectedRange, fieldType, text, kind);
    setSource(insertion.source, insertion.cursorIndex);
    setIsBrowserOpen(false);
    onChangeEnd?.();
  };

  return (
    <FieldFrame
      label={label}
      badge={accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      isKeptVisible={isFocused}
    >
      <View
        style={[inputBoxStyles.box, styles.box, isFocused && inputBoxStyles.focused, error && inputBoxStyles.invalid]}
      >
        <SourceInput
          ref={inputRef}
          aria-label={label}
          value={source}
          fieldType={fieldType}
          errorRange={error}
          placeholder={placeholder}
          {...inputProps}
          onFocus={handleFocus}
          onBlur={handleBlur}
        />
        <IconButton
          icon="code-braces"
          label={`Insert a value into ${label}`}
          size={22}
          color="textSecondary"
          onPress={handleBrowserOpen}
        />
      </View>
      {lengthError !== null && (
        <AppText role="alert" variant="caption" color="error">
          {lengthError}
        </AppText>
      )}
      {source !== '' && <ResultLine result={result} onApplyFix={handleApplyFix} />}
      {completions.length > 0 && (
        <CompletionRow
          completions={completions}
          onSelect={completion => typeText(completion, completion.replacement, completion.cursorIndex)}
        />
      )}
      {isActive && <ExpressionKeyRow onKeyPress={handleKeyPress} />}
      <ResultNotes dependencies={field.dependencies} />
      {isBrowserOpen && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          onRequestClose={() => setIsBrowserOpen(false)}
        >
          <GestureHandlerRootView>
            <VariableBrowser
              fieldType={fieldType}
              scope={scope}
              widgetSize={context.widgetSize}
              onInsert={handleInsert}
              onClose={() => setIsBrowserOpen(false)}
            />
          </GestureHandlerRootView>
        </Modal>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'flex-start' },
  // On the label line, which leaves the source the full width. The touch target overlaps the gaps around it.
  accessory: { marginVertical: -14 },
});
