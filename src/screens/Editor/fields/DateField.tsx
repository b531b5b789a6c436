import { useState, type ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import {
  createDateChoice,
  describeDateChoice,
  formatDateTarget,
  parseDateChoice,
} from '../../../engine/editing/fields/fieldDates';
import { getWeekRule } from '../../../engine/time/weekRule';
import { useEditorPreview } from '../../../hooks/editor/useEditorPreview';
import type { ControlProps } from './controlProps';
import { DatePickerSheet } from './DatePickerSheet';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** `value` is a countdown target. */
export function DateField({
  label,
  value,
  onChange,
  onChangeEnd,
  badge,
  accessory,
}: ControlProps<string>): ReactElement {
  const { nowMs, timeZone, locale } = useEditorPreview().liveSnapshot;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = createDateChoice(nowMs, timeZone);
  const choice = parseDateChoice(value, today.year);

  const handleClose = (): void => {
    setIsPickerOpen(false);
    onChangeEnd?.();
  };

  return (
    <FieldFrame label={label} badge={badge}>
      <PickerButton
        label={label}
        text={choice ? describeDateChoice(choice) : 'Choose a date'}
        leading={<Icon name="calendar-blank-outline" color="textSecondary" />}
        accessory={accessory}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={label}
          initialValue={choice ?? today}
          firstWeekday={getWeekRule(locale).firstDay}
          onChange={nextChoice => onChange(formatDateTarget(nextChoice))}
          onClose={handleClose}
        />
      )}
    </FieldFrame>
  );
}
