import type { ReactElement } from 'react';
import { Card } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: () => void;
  readonly description?: string;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
}

interface MenuSheetProps {
  title: string;
  /** False entries are left out. */
  items: readonly (MenuItem | false)[];
  /** Also called before an item's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  const handleItemPress = (item: MenuItem): void => {
    onClose();
    item.onPress();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {items
          .filter(item => item !== false)
          .map(item => (
            <ListRow
              key={item.label}
              title={item.label}
              subtitle={item.description}
              icon={item.icon}
              iconColor={item.isDestructive ? 'error' : undefined}
              trailing={null}
              isDisabled={item.isDisabled}
              onPress={() => handleItemPress(item)}
            />
          ))}
      </Card>
    </Sheet>
  );
}
