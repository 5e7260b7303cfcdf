import type { Money } from '@alcorte/domain/money';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Line } from 'react-native-svg';
import { fonts, space, useColors, type ColorName } from '../../theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { buildValueAxis } from './valueAxis';

const PLOT_HEIGHT = 150;
const AXIS_WIDTH = 52;
const PLOT_INSET = space.xs;
const LINE_WIDTH = 3;
const DASH_PATTERN = [6, 5];

interface TrendSeries {
  label: string;
  amounts: readonly Money[];
  color: ColorName;
  /** Distinguishes the series without relying on colour. */
  dashed?: boolean;
}

interface TrendChartProps {
  /** Every series has the same number of amounts, at least two. */
  series: readonly TrendSeries[];
  firstLabel: string;
  lastLabel: string;
  /** The text equivalent that a screen reader announces. */
  description: string;
}

export function TrendChart({ series, firstLabel, lastLabel, description }: TrendChartProps) {
  const [width, setWidth] = useState(0);
  // The chart's own labels follow the system's font scale, with no cap.
  const axisWidth = AXIS_WIDTH * useWindowDimensions().fontScale;
  return (
    <Column accessible role="img" aria-label={description} gap="sm">
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && <Plot series={series} width={width - axisWidth} axisWidth={axisWidth} />}
      </View>
      <Row spread style={[styles.timeAxis, { paddingLeft: axisWidth }]}>
        <Text variant="small" color="muted" style={styles.firstLabel}>
          {firstLabel}
        </Text>
        <Text variant="small" color="muted">
          {lastLabel}
        </Text>
      </Row>
      <Row wrap gap="lg" style={styles.legend}>
        {series.map((item) => (
          <LegendItem key={item.label} {...item} />
        ))}
      </Row>
    </Column>
  );
}

interface PlotProps {
  series: readonly TrendSeries[];
  width: number;
  axisWidth: number;
}

function Plot({ series, width, axisWidth }: PlotProps) {
  const colors = useColors();
  const axis = buildValueAxis(series.flatMap(({ amounts }) => amounts.map(Number)));
  const sectionCount = axis.labels.length - 1;
  const pointCount = Math.max(...series.map(({ amounts }) => amounts.length));
  return (
    <LineChart
      dataSet={series.map(({ amounts, color, dashed }) => ({
        data: amounts.map((amount) => ({ value: Number(amount) - axis.min })),
        color: colors[color],
        strokeDashArray: dashed ? DASH_PATTERN : undefined,
        hideDataPoints: true,
      }))}
      thickness={LINE_WIDTH}
      width={width}
      height={PLOT_HEIGHT}
      initialSpacing={PLOT_INSET}
      endSpacing={0}
      spacing={(width - 2 * PLOT_INSET) / (pointCount - 1)}
      disableScroll
      hideDataPoints
      noOfSections={sectionCount}
      maxValue={axis.step * sectionCount}
      yAxisLabelTexts={axis.labels}
      yAxisLabelWidth={axisWidth}
      yAxisThickness={0}
      yAxisTextStyle={[styles.axisText, { color: colors.muted }]}
      xAxisColor={colors.border}
      xAxisLabelsHeight={0}
      rulesType="solid"
      rulesColor={colors.border}
    />
  );
}

function LegendItem({ label, color, dashed }: TrendSeries) {
  const colors = useColors();
  return (
    <Row>
      <Svg width={18} height={LINE_WIDTH}>
        <Line
          x2={18}
          stroke={colors[color]}
          strokeWidth={2 * LINE_WIDTH}
          strokeDasharray={dashed ? DASH_PATTERN : undefined}
        />
      </Svg>
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + space.lg + space.xs, overflow: 'hidden' },
  axisText: { fontFamily: fonts.regular, fontSize: 11 },
  timeAxis: { marginTop: -space.sm },
  firstLabel: { flexShrink: 1 },
  legend: { justifyContent: 'center', rowGap: space.xs },
});
