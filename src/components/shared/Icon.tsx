import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ThemeProvider';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label the icon is decorative, and screen readers skip it. */
  label?: string;
}

export function Icon({ name, size = 22, color = 'secondaryText', label }: IconProps) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      role="img"
      aria-label={label ?? ''}
      aria-hidden={label === undefined}
    />
  );
}
