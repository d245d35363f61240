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
  /** Semibold and outlined, for text that can cross a line. */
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
  const layout = {
    x,
    y,
    textAnchor: anchor,
    fontFamily: isStrong ? fontFamily.semiBold : fontFamily.regular,
    fontSize: CHART_FONT_SIZE,
  };
  return (
    <>
      {isStrong && (
        <Text
          {...layout}
          fill="none"
          stroke={colors.surface}
          strokeWidth={3}
          strokeLinejoin="round"
        >
          {text}
        </Text>
      )}
      <Text {...layout} fill={colors[color]}>
        {text}
      </Text>
    </>
  );
}
