import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '../../../ui/theme/ThemeContext';
import type { ChartPoint } from './createChartData';

const STROKE_WIDTH = 2.5;
const FILL_OPACITY = 0.14;

interface Series {
  label: string;
  lineColor: string;
  fillColor: string;
  points: ChartPoint[];
}

/** Draws each series as a line over a tinted area, on `gridLineCount` evenly spaced lines. */
export function AreaPlot({
  series,
  gridLineCount,
}: {
  series: Series[];
  gridLineCount: number;
}): ReactElement {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  // The inset keeps a stroke on the edge from being clipped.
  const scaleX = (x: number) => STROKE_WIDTH + x * (width - 2 * STROKE_WIDTH);
  const scaleY = (y: number) => STROKE_WIDTH + (1 - y) * (height - 2 * STROKE_WIDTH);
  const formatPoints = (points: ChartPoint[]) =>
    points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ');

  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        {Array.from({ length: gridLineCount }, (_, index) => {
          const y = scaleY(index / (gridLineCount - 1));
          return <Line key={index} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />;
        })}
        {series.map(({ label, fillColor, points }) => (
          <Polygon
            key={label}
            points={formatPoints([{ x: 0, y: 0 }, ...points, { x: 1, y: 0 }])}
            fill={fillColor}
            fillOpacity={FILL_OPACITY}
          />
        ))}
        {series.map(({ label, lineColor, points }) => (
          <Polyline
            key={label}
            points={formatPoints(points)}
            fill="none"
            stroke={lineColor}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
