import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { listTemplateRequirements } from '../../engine/transfer/listTemplateRequirements';
import type { PermissionId } from '../../types/permission';
import type { Template } from '../../types/template';
import { describeAction } from '../../utils/describeAction';
import { Card } from '../Card';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

const PERMISSION_BADGES: Readonly<Record<PermissionId, { label: string; icon: IconName }>> = {
  location: { label: 'Location', icon: 'crosshairs-gps' },
  wifiName: { label: 'Wi-Fi name', icon: 'wifi' },
  calendar: { label: 'Calendar', icon: 'calendar-outline' },
  missedCalls: { label: 'Missed calls', icon: 'phone-missed-outline' },
  callerName: { label: 'Contacts', icon: 'account-outline' },
  messages: { label: 'Messages', icon: 'message-text-outline' },
  mail: { label: 'Mail', icon: 'email-outline' },
  notificationAccess: { label: 'Notification counts', icon: 'bell-outline' },
  usageAccess: { label: 'Data usage', icon: 'swap-vertical' },
  postNotifications: { label: 'Notifications', icon: 'bell-outline' },
};

interface RequirementSectionsProps {
  templates: readonly Template[];
}

/** The tap actions and permissions that the templates involve. A section with nothing to list is left out. */
export function RequirementSections({ templates }: RequirementSectionsProps): ReactElement {
  const { actions, permissions } = useMemo(() => listTemplateRequirements(templates), [templates]);

  return (
    <>
      {actions.length > 0 && (
        <Section title="Tap actions">
          <Card>
            {actions.map((action, index) => (
              <ListRow key={index} icon="gesture-tap" title={describeAction(action)} />
            ))}
          </Card>
        </Section>
      )}
      {permissions.length > 0 && (
        <Section title="Permissions" footer="Each works only once you have allowed it.">
          <View style={styles.badges}>
            {permissions.map(permission => (
              <Chip key={permission} {...PERMISSION_BADGES[permission]} />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.smallGap },
});
