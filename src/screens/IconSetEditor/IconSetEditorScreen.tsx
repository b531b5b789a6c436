import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ICON_SET_MODE_LABELS } from '../../constants/iconSetLabels';
import type { IconKey } from '../../engine/icons/iconKeys';
import { useIconSets } from '../../hooks/assets/useIconSets';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RootStackParamList } from '../../types/navigation';
import { IconEntrySheets } from './IconEntrySheets';
import { IconGrid } from './IconGrid';
import { IconSetMenu } from './IconSetMenu';
import { IconSetSummary } from './IconSetSummary';

export function IconSetEditorScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { iconSetId } = useRoute<RouteProp<RootStackParamList, 'IconSetEditor'>>().params;
  const iconSet = useIconSets().find(candidate => candidate.id === iconSetId);
  const [editedKey, setEditedKey] = useState<IconKey | null>(null);

  if (!iconSet) {
    return (
      <Screen>
        <ScreenHeader title="Icon set" />
        <EmptyState
          icon="star-off-outline"
          title="This set is gone"
          message="It was deleted, or its theme was removed."
        >
          <Button label="Back to icon sets" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  const isEditable = iconSet.origin === 'user';
  return (
    <Screen>
      <ScreenHeader title={iconSet.name} subtitle={ICON_SET_MODE_LABELS[iconSet.mode]}>
        {isEditable && <IconSetMenu iconSet={iconSet} />}
      </ScreenHeader>
      <IconGrid
        iconSet={iconSet}
        header={<IconSetSummary iconSet={iconSet} />}
        onIconPress={isEditable ? setEditedKey : undefined}
      />
      {editedKey && <IconEntrySheets iconSet={iconSet} iconKey={editedKey} onClose={() => setEditedKey(null)} />}
    </Screen>
  );
}
