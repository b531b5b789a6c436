import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII, SPACING } from '../constants/theme';

interface CardProps {
  children: ReactNode;
  /** `list` draws a divider between children; `padded` spaces free content; `plain` does neither. */
  variant?: 'list' | 'padded' | 'plain';
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, variant = 'list', style }: CardProps): ReactElement {
  if (variant !== 'list') {
    return <View style={[styles.card, variant === 'padded' && styles.padded, style]}>{children}</View>;
  }

  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.divider,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  padded: { gap: SPACING.gap, padding: SPACING.cardPadding },
  divider: { height: 1, backgroundColor: COLORS.divider },
});
