import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { ListRow } from './ListRow';
import type { Option } from './option';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

export function OptionSheet<Value extends string | number>({
  title,
  message,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const handleOptionPress = (option: Option<Value>): void => {
    onChange(option.value);
    onClose();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      <Card>
        {options.map(option => (
          <ListRow
            key={option.value}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => handleOptionPress(option)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
