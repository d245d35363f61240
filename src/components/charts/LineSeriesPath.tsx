import { area, line } from 'd3-shape';
import { G, Path } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ThemeProvider';

import type { Plot } from './ChartFrame';
import { CHART_FONT_SIZE, ChartText } from './ChartText';

export const DASH_PATTERN = '4 4';
export const MARKER_SYMBOL = '×';

/** A null `y` interrupts the line. */
interface Point {
  x: number;
  y: number | null;
}

export interface LineSeries {
  label: string;
  color: ColorName;
  points: Point[];
  /** The x values to mark above the line. */
  markers?: number[];
  isDashed?: boolean;
  isFilled?: boolean;
}

interface LineSeriesPathProps {
  series: LineSeries;
  /** Each series has its own row of markers. */
  seriesIndex: number;
  plot: Plot;
}

export function LineSeriesPath({ series, seriesIndex, plot }: LineSeriesPathProps) {
  const color = useColors()[series.color];
  const getX = ({ x }: Point) => plot.scaleX(x);
  const getY = ({ y }: Point) => plot.scaleY(y ?? 0);
  const isDefined = ({ y }: Point) => y !== null;
  const linePath = line(getX, getY).defined(isDefined)(series.points);
  const areaPath = area(getX, plot.bottom, getY).defined(isDefined)(series.points);

  return (
    <G>
      {series.isFilled && areaPath && <Path d={areaPath} fill={color} fillOpacity={0.13} />}
      {linePath && (
        <Path
          d={linePath}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={series.isDashed ? DASH_PATTERN : undefined}
        />
      )}
      {series.markers?.map((x) => (
        <ChartText
          key={x}
          isStrong
          text={MARKER_SYMBOL}
          color={series.color}
          x={plot.scaleX(x)}
          y={plot.top - 2 + seriesIndex * CHART_FONT_SIZE}
        />
      ))}
    </G>
  );
}
