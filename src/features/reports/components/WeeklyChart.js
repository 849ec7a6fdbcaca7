import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { AppText } from '../../../components';
import { formatDateAs } from '../../../lib/dates';
import { GUTTER, useTheme } from '../../../theme';

const CHART_HEIGHT = 156;
const BAR_WIDTH = 38;
const STACK_GAP = 2;
const LABEL_OVERHANG = 3;
const MAX_VISIBLE_BAR_COUNT = 6;
// The screen's gutter, and the card's padding and border.
const HORIZONTAL_INSET = 2 * GUTTER + 1;
// Leaves room for the value above the tallest bar.
const MAX_VALUE_RATIO = 1.1;

const formatWeek = (week) => formatDateAs(week.weekStart, 'D MMM');

/** A stacked bar for each of `weeks`. It scrolls sideways when they do not fit. */
export function WeeklyChart({ metric, series, weeks, currency }) {
  const theme = useTheme();
  const width = useWindowDimensions().width - 2 * HORIZONTAL_INSET;
  const isScrollable = weeks.length > MAX_VISIBLE_BAR_COUNT;
  // Only whole bars are visible, because a clipped value would read as a different number.
  const slotWidth = width / Math.min(weeks.length, MAX_VISIBLE_BAR_COUNT);
  const spacing = slotWidth - BAR_WIDTH;
  const paddingLeft = spacing / 2 - LABEL_OVERHANG;
  const maxValue = Math.max(1, ...weeks.map((week) => metric.getValue(week) ?? 0));
  const description = weeks
    .map((week) => `week of ${formatWeek(week)}, ${metric.formatTotal(metric.getValue(week), currency)}`)
    .join('; ');

  const renderLabel = (text, textProps) => (
    <AppText
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={{ minWidth: slotWidth }}
      {...textProps}
    >
      {text}
    </AppText>
  );
  const buildBar = (week) => ({
    stacks: series.map(({ getValue, getColor }, seriesIndex) => ({
      value: getValue(week),
      color: getColor(theme),
      borderRadius: 3,
      marginBottom: series.slice(0, seriesIndex).some((lowerSeries) => lowerSeries.getValue(week) > 0)
        ? STACK_GAP
        : 0,
    })),
    labelComponent: () => renderLabel(formatWeek(week), { variant: 'small', color: 'textMuted' }),
    topLabelComponent: () => renderLabel(metric.formatBar(metric.getValue(week)), { variant: 'labelStrong' }),
    topLabelContainerStyle: styles.topLabel,
  });

  return (
    <View style={{ paddingLeft }} accessible role="img" aria-label={`${metric.label} chart: ${description}`}>
      <BarChart
        stackData={weeks.map(buildBar)}
        width={width - paddingLeft}
        height={CHART_HEIGHT}
        maxValue={maxValue * MAX_VALUE_RATIO}
        barWidth={BAR_WIDTH}
        spacing={spacing}
        initialSpacing={LABEL_OVERHANG}
        endSpacing={spacing}
        stackBorderRadius={8}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disablePress
        nestedScrollEnabled
        disableScroll={!isScrollable}
        showScrollIndicator={isScrollable}
        scrollToEnd={isScrollable}
        scrollAnimation={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ topLabel: { justifyContent: 'flex-end', paddingBottom: 2 } });
