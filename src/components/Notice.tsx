import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { icon: 'information-outline', color: 'liveValue' },
  success: { icon: 'check-circle-outline', color: 'accent' },
  warning: { icon: 'alert-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'error' },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message: string;
  actions?: readonly { readonly label: string; readonly onPress: () => void }[];
}

/** An inline message, with the next step as its actions. */
export function Notice({ tone = 'info', icon, title, message, actions = [] }: NoticeProps): ReactElement {
  return (
    <View role={tone === 'error' ? 'alert' : undefined} aria-live="polite" style={styles.notice}>
      <Icon name={icon ?? TONES[tone].icon} size={20} color={TONES[tone].color} />
      <View style={styles.body}>
        {title ? <AppText variant="label">{title}</AppText> : null}
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Chip key={action.label} variant="raised" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.gap,
    padding: SPACING.cardPadding,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.card,
  },
  body: { flex: 1, gap: 2, paddingTop: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.smallGap, marginBottom: -6 },
});
