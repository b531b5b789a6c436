import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useActionTarget } from '../hooks/actions/useActionTarget';
import { usePaidGate } from '../hooks/billing/usePaidGate';
import type { Action } from '../types/action';
import { describeAction } from '../utils/describeAction';
import { isDeepEqual } from '../utils/isDeepEqual';
import { ActionPickerSheet } from './actions/ActionPickerSheet';
import { ACTION_TYPE_DETAILS } from './actions/actionTypes';
import { AppIcon } from './actions/AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';
import { Chip } from './Chip';
import { ListRow } from './ListRow';
import { Notice } from './Notice';

interface ActionFieldProps {
  label: string;
  action: Action | null;
  /** Called only for a paid user. */
  onChange: (action: Action | null) => void;
}

export function ActionField({ label, action, onChange }: ActionFieldProps): ReactElement {
  const { isPaid, runIfPaid } = usePaidGate();
  const { appLabel, isMissing, tryAction } = useActionTarget(action);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const emptySubtitle = isPaid ? 'None' : 'Part of Inlay Pro';

  const handleSelect = (selectedAction: Action | null): void => {
    setIsPickerOpen(false);
    if (!isDeepEqual(selectedAction, action)) runIfPaid(() => onChange(selectedAction));
  };

  return (
    <View style={styles.field}>
      <Card>
        <ListRow
          icon={action ? ACTION_TYPE_DETAILS[action.type].icon : 'gesture-tap'}
          leading={action?.type === 'openApp' ? <AppIcon packageName={action.target} /> : undefined}
          title={label}
          subtitle={action ? describeAction(action, appLabel) : emptySubtitle}
          trailing={action ? <Chip icon="play" variant="raised" label="Try it" onPress={tryAction} /> : undefined}
          onPress={() => runIfPaid(() => setIsPickerOpen(true))}
        />
      </Card>
      {action && isMissing && <Notice tone="warning" message={ACTION_TYPE_DETAILS[action.type].missingTargetMessage} />}
      {action && !isPaid && (
        <AppText variant="caption" color="textHint">
          This action stays as it is. Changing it needs Inlay Pro.
        </AppText>
      )}
      {isPickerOpen && (
        <ActionPickerSheet action={action} onSelect={handleSelect} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.smallGap },
});
