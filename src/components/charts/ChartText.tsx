import { Text } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ThemeProvider';
import { fontFamily } from '@/theme/typography';

export const CHART_FONT_SIZE = 11;

interface ChartTextProps {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  anchor?: 'start' | 'middle';
  color?: ColorName;
  isStrong?: boolean;
}

export function ChartText({
  text,
  x,
  y,
  anchor = 'middle',
  color = 'secondaryText',
  isStrong,
}: ChartTextProps) {
  const colors = useColors();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={isStrong ? fontFamily.semiBold : fontFamily.regular}
      fontSize={CHART_FONT_SIZE}
    >
      {text}
    </Text>
  );
}
