import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { SIZES, SPACING } from '../../../constants/theme';
import { clampDay, parseTimeInput, type DateChoice } from '../../../engine/editing/fields/fieldDates';
import { fieldStyles } from './fieldStyles';
import { MonthCalendar } from './MonthCalendar';

const REPETITION_OPTIONS = [
  { value: 'once', label: 'Once' },
  { value: 'yearly', label: 'Every year' },
] as const;

interface DatePickerSheetProps {
  title: string;
  initialValue: DateChoice;
  /** 0 is Sunday. */
  firstWeekday: number;
  onChange: (value: DateChoice) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

export function DatePickerSheet({
  title,
  initialValue,
  firstWeekday,
  onChange,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const [choice, setChoice] = useState(initialValue);
  const [timeText, setTimeText] = useState(initialValue.time ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const hasTime = !choice.isYearly && timeText.trim() !== '';
  const time = hasTime ? parseTimeInput(timeText) : null;
  const isTimeInvalid = hasTime && time === null;

  const handleSubmit = (): void => {
    setWasSubmitted(true);
    if (isTimeInvalid) return;
    onChange({ ...choice, time });
    onClose();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <SegmentedControl
        label="Repeat"
        options={REPETITION_OPTIONS}
        value={choice.isYearly ? 'yearly' : 'once'}
        onChange={repetition => setChoice(clampDay({ ...choice, isYearly: repetition === 'yearly' }))}
      />
      <MonthCalendar value={choice} firstWeekday={firstWeekday} onChange={setChoice} />
      <View style={styles.footer}>
        {!choice.isYearly && (
          <View style={fieldStyles.fill}>
            <TextField
              label="Time"
              isLabelHidden
              icon="clock-outline"
              placeholder="Time (optional)"
              value={timeText}
              onChangeText={setTimeText}
              onSubmitEditing={handleSubmit}
              keyboardType="decimal-pad"
              error={wasSubmitted && isTimeInvalid ? 'Enter a time such as 18.30.' : null}
            />
          </View>
        )}
        <Button label="Set date" onPress={handleSubmit} style={[styles.button, choice.isYearly && fieldStyles.fill]} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.gap },
  // As high as the text field with its border.
  button: { minHeight: SIZES.touchTarget + 2 },
});
