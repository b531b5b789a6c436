import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { COLORS, TEXT_STYLES } from '../constants/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof typeof COLORS;
}

export function AppText({ variant = 'body', color = 'textPrimary', style, ...textProps }: AppTextProps): ReactElement {
  // On Android, `Text` ignores `aria-live`, and the alert role announces nothing.
  const isAnnounced = textProps.role === 'alert' || textProps['aria-live'] === 'polite';
  return (
    <Text
      accessibilityLiveRegion={isAnnounced ? 'polite' : undefined}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: COLORS[color] }, style]}
    />
  );
}
