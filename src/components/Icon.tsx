import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { COLORS } from '../constants/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof typeof COLORS;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={COLORS[color]} aria-hidden />;
}
