import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { clampDay, parseTimeInput, type DateChoice } from '../../../engine/editing/fieldDates';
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
      {!choice.isYearly && (
        <TextField
          label="Time"
          isLabelHidden
          icon="clock-outline"
          placeholder="All day, or a time such as 18.30"
          value={timeText}
          onChangeText={setTimeText}
          onSubmitEditing={handleSubmit}
          keyboardType="decimal-pad"
          error={wasSubmitted && isTimeInvalid ? 'Enter a time from 00.00 to 23.59, or leave it empty.' : null}
        />
      )}
      <Button label="Set date" onPress={handleSubmit} />
    </Sheet>
  );
}
