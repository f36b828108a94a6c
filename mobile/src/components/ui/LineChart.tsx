import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { SPACING, TEXT_STYLES, useTheme } from '@/theme';

import { buildLinePath, getAxisRange } from './chartGeometry';
import { Text } from './Text';

const STROKE_WIDTH = 2;
/** Centers the top and bottom grid lines on their labels. */
const PLOT_INSET = TEXT_STYLES.caption.lineHeight / 2;

interface LineChartProps {
  /** Evenly spaced, with at least one number. A null leaves a gap. */
  values: (number | null)[];
  /** Values that the vertical axis must include, such as 0. */
  axisValues?: number[];
  formatAxisValue: (value: number) => string;
  startLabel: string;
  endLabel: string;
  height: number;
  accessibilityLabel: string;
}

export function LineChart({
  values,
  axisValues = [],
  formatAxisValue,
  startLabel,
  endLabel,
  height,
  accessibilityLabel,
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const range = getAxisRange([...axisValues, ...values.filter((value) => value !== null)]);
  const plotWidth = Math.max(width - 2 * STROKE_WIDTH, 0);
  const plotHeight = height - 2 * PLOT_INSET;

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={styles.chart}
    >
      <View style={[styles.valueAxis, { height }]}>
        {[range.max, (range.min + range.max) / 2, range.min].map((value) => (
          <Text key={value} variant="caption" color="textSecondary">
            {formatAxisValue(value)}
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={height}>
          <G transform={`translate(${STROKE_WIDTH} ${PLOT_INSET})`}>
            {[0, plotHeight / 2, plotHeight].map((y) => (
              <Line key={y} x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.border} />
            ))}
            <Path
              d={buildLinePath(values, range, plotWidth, plotHeight)}
              fill="none"
              stroke={colors.primary}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        </Svg>
        <View style={styles.timeAxis}>
          <Text variant="caption" color="textSecondary">
            {startLabel}
          </Text>
          <Text variant="caption" color="textSecondary">
            {endLabel}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  valueAxis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
});
