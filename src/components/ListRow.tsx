import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS, DISABLED_OPACITY, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

interface ListRowProps {
  title: string;
  /** A string is shown as a caption; an element is shown as it is. */
  subtitle?: ReactNode;
  icon?: IconName;
  iconColor?: keyof typeof COLORS;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Outside the row's touch target, so it may be a control. Replaces the chevron; null removes the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Set, to either value, for a row that is one of several options. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  trailing,
  onPress,
  isSelected,
  isDisabled,
}: ListRowProps): ReactElement {
  const isOption = isSelected !== undefined;
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} color={iconColor} />)}
      <View style={styles.texts}>
        <AppText numberOfLines={2}>{title}</AppText>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <AppText variant="caption" color="textHint">
                {subtitle}
              </AppText>
            )
          : subtitle}
      </View>
      {isSelected && <Icon name="check" color="accent" />}
      {onPress && !isOption && trailing === undefined && <Icon name="chevron-right" color="textHint" />}
    </>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected, isDisabled && styles.disabled]}>
      {onPress ? (
        <Pressable
          role={isOption ? 'radio' : 'button'}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: COLORS.accentTint },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: SPACING.gap,
  },
  pressed: { backgroundColor: COLORS.pressed },
  texts: { flex: 1 },
  trailing: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.gap },
});
