import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ThemeProvider';
import { type TextVariant, textVariants } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  const textAlign = isCentered ? 'center' : 'left';
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[textVariants[variant], { color: colors[color], textAlign }, style]}
      {...props}
    />
  );
}
