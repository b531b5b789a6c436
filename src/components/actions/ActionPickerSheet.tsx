import { useState, type ReactElement } from 'react';
import type { Action, ActionType } from '../../types/action';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { ACTION_TYPE_DETAILS, ACTION_TYPES } from './actionTypes';
import { AppPickerSheet } from './AppPickerSheet';
import { TaskNameSheet } from './TaskNameSheet';

interface ActionPickerSheetProps {
  action: Action | null;
  /** The sheet stays open until the parent unmounts it. */
  onSelect: (action: Action | null) => void;
  onClose: () => void;
}

export function ActionPickerSheet({ action, onSelect, onClose }: ActionPickerSheetProps): ReactElement {
  const [typeAwaitingTarget, setTypeAwaitingTarget] = useState<'openApp' | 'automationTask' | null>(null);
  const currentTarget = action?.type === typeAwaitingTarget ? action.target : null;
  const showTypes = (): void => setTypeAwaitingTarget(null);

  const handleTypePress = (type: ActionType): void => {
    if (type === 'openApp' || type === 'automationTask') setTypeAwaitingTarget(type);
    else onSelect({ type, target: '' });
  };

  if (typeAwaitingTarget === 'openApp') {
    return (
      <AppPickerSheet
        selectedPackageName={currentTarget}
        onSelect={target => onSelect({ type: 'openApp', target })}
        onClose={showTypes}
      />
    );
  }
  if (typeAwaitingTarget === 'automationTask') {
    return (
      <TaskNameSheet
        initialName={currentTarget ?? ''}
        onSubmit={target => onSelect({ type: 'automationTask', target })}
        onClose={showTypes}
      />
    );
  }

  return (
    <Sheet title="When tapped" onClose={onClose}>
      <Card>
        {ACTION_TYPES.map(type => (
          <ListRow
            key={type}
            icon={ACTION_TYPE_DETAILS[type].icon}
            title={ACTION_TYPE_DETAILS[type].title}
            subtitle={ACTION_TYPE_DETAILS[type].description}
            isSelected={type === action?.type}
            onPress={() => handleTypePress(type)}
          />
        ))}
      </Card>
      {action && <Button label="Remove action" variant="destructive" onPress={() => onSelect(null)} />}
    </Sheet>
  );
}
