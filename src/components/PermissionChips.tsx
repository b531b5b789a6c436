import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { usePermissions } from '../hooks/usePermissions';
import { useStoredData } from '../hooks/useStoredData';
import type { PermissionId } from '../types/permission';
import { Chip } from './Chip';
import { PermissionChip } from './PermissionChip';

interface PermissionChipsProps {
  permissions: ReadonlySet<PermissionId>;
  style?: StyleProp<ViewStyle>;
}

/** One chip for each of `permissions` that is not granted. It renders nothing if all are. */
export function PermissionChips({ permissions, style }: PermissionChipsProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { missingPermissions, requestPermission } = usePermissions(permissions);
  const { accounts } = useStoredData('mailAccounts');
  const isMailAccountMissing = permissions.has('mail') && accounts.length === 0;
  if (missingPermissions.length === 0 && !isMailAccountMissing) return null;

  return (
    <View style={[styles.chips, style]}>
      {missingPermissions.map(permission => (
        <PermissionChip key={permission} permission={permission} onRequest={requestPermission} />
      ))}
      {isMailAccountMissing && (
        <Chip
          label="Add a mail account"
          icon="email-plus-outline"
          variant="warning"
          onPress={() => navigation.navigate('MailSettings')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.smallGap },
});
