import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, StatusLabel, Touchable } from '../../../components';
import { MIN_TOUCH_SIZE, useTheme } from '../../../theme';
import { WeeklyChart } from './WeeklyChart';

function Legend({ series }) {
  const theme = useTheme();
  return (
    <View style={styles.legend}>
      {series.map(({ label, getColor }) => (
        <View key={label} style={styles.inline}>
          <View style={[styles.swatch, { backgroundColor: getColor(theme) }]} />
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function ChartCard({ metric, report, rangeLabel, onRangePress }) {
  const { colors } = useTheme();
  const { totals, weeks, currency } = report;
  const series = metric.series.filter(({ getValue }) => getValue(totals) !== null);
  const totalDetail = metric.describeTotal(totals);

  return (
    <Card>
      <View>
        <Touchable
          aria-label={`${rangeLabel}, change`}
          onPress={onRangePress}
          style={[styles.inline, styles.rangeButton]}
        >
          <AppText variant="caption" color="textMuted">
            {rangeLabel}
          </AppText>
          <ChevronDown size={14} color={colors.textMuted} />
        </Touchable>
        <View style={styles.totalLine}>
          <AppText variant="display">{metric.formatTotal(metric.getValue(totals), currency)}</AppText>
          {Boolean(totalDetail) && <StatusLabel tone="warning" label={totalDetail} />}
        </View>
      </View>
      {metric.getValue(totals) > 0 && (
        <>
          <WeeklyChart metric={metric} series={series} weeks={weeks} currency={currency} />
          <Legend series={series} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  rangeButton: { alignSelf: 'flex-start', minHeight: MIN_TOUCH_SIZE, marginVertical: -11, zIndex: 1 },
  totalLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
  swatch: { width: 8, height: 8, borderRadius: 4 },
});
