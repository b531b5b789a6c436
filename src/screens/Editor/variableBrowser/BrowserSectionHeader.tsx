import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PermissionChips } from '../../../components/PermissionChips';
import { SPACING } from '../../../constants/theme';
import type { BrowserSection } from './browserSections';

interface BrowserSectionHeaderProps {
  section: BrowserSection;
}

export function BrowserSectionHeader({
  section: { title, note, permissions },
}: BrowserSectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="overline" color="textHint" style={styles.title}>
        {title}
      </AppText>
      {note !== undefined && (
        <AppText variant="caption" color="textHint">
          {note}
        </AppText>
      )}
      {permissions !== undefined && <PermissionChips permissions={permissions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    paddingTop: SPACING.gap,
  },
  title: { flexShrink: 1, paddingVertical: SPACING.smallGap },
});
