import { scaleLinear } from 'd3-scale';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { formatMeasurement } from '@/i18n/quantityText';
import { useColors } from '@/theme/ThemeProvider';

import { CHART_FONT_SIZE, ChartText } from './ChartText';
import { estimateTextWidth } from './layOutLabels';

const PLOT_INSETS = { top: 12, right: 2, bottom: 8, left: 8 };
const X_AXIS_HEIGHT = 12;

export interface Plot {
  scaleX: (value: number) => number;
  scaleY: (value: number) => number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface ChartFrameProps {
  /** Replaces the drawing for screen readers. */
  summary: string;
  height: number;
  xDomain: [number, number];
  yDomain: [number, number];
  /** Leaves a line for labels under the plot. */
  hasXAxis?: boolean;
  children: (plot: Plot) => ReactNode;
}

/** Fills the available width, and draws three labelled grid lines behind `children`. */
export function ChartFrame({
  summary,
  height,
  xDomain,
  yDomain,
  hasXAxis,
  children,
}: ChartFrameProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [minY, maxY] = yDomain;
  const ticks = [minY, (minY + maxY) / 2, maxY];
  const tickWidths = ticks.map((tick) => estimateTextWidth(formatMeasurement(tick)));
  const { top } = PLOT_INSETS;
  const left = Math.max(...tickWidths) + PLOT_INSETS.left;
  const right = width - PLOT_INSETS.right;
  const bottom = height - PLOT_INSETS.bottom - (hasXAxis ? X_AXIS_HEIGHT : 0);
  const scaleX = scaleLinear(xDomain, [left, right]).clamp(true);
  const scaleY = scaleLinear(yDomain, [bottom, top]).clamp(true);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={left}
                x2={right}
                y1={scaleY(tick)}
                y2={scaleY(tick)}
                stroke={colors.border}
              />
              <ChartText
                text={formatMeasurement(tick)}
                anchor="start"
                x={0}
                y={scaleY(tick) + CHART_FONT_SIZE / 3}
              />
            </G>
          ))}
          {children({ scaleX, scaleY, left, right, top, bottom })}
        </Svg>
      )}
    </View>
  );
}
