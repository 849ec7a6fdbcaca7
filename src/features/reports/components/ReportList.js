import ChartColumn from 'lucide-react-native/icons/chart-column';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CardList,
  EmptyState,
  IconTile,
  ListPlaceholder,
  ListRow,
  MemberAvatar,
  Placeholder,
  RowGroup,
  SectionHeader,
  SegmentedControl,
} from '../../../components';
import { GUTTER } from '../../../theme';
import { REPORT_METRICS } from '../lib/reportMetrics';
import { ChartCard } from './ChartCard';
import { PlanComparison } from './PlanComparison';

const METRIC_OPTIONS = REPORT_METRICS.map(({ label }, index) => ({ value: index, label }));

/** Lists the rows that have something to show for `metric`, largest first. */
function rankRows(rows, metric) {
  return rows
    .filter(metric.hasFigures)
    .sort((first, second) => metric.getValue(second) - metric.getValue(first));
}

function FigureRow({ metric, row, currency, ...rowProps }) {
  return (
    <ListRow
      title={row.name}
      subtitle={metric.describeRow(row)}
      subtitleColor={metric.isRowHighlighted?.(row) ? 'warning' : 'textMuted'}
      value={metric.formatRow(metric.getValue(row), currency)}
      {...rowProps}
    />
  );
}

/** Renders above the members, whose list can be hundreds of rows long. */
function ReportSummary({ metric, report: { totals, branches, currency } }) {
  return (
    <>
      {metric.showsPlan && totals.plannedMinutes > 0 && <PlanComparison totals={totals} />}
      {branches.length > 1 && (
        <>
          <SectionHeader title="By branch" detail={metric.label} />
          <RowGroup>
            {rankRows(branches, metric).map((branch) => (
              <FigureRow
                key={branch.id}
                metric={metric}
                row={branch}
                currency={currency}
                leading={<IconTile icon={Store} tone="info" />}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader title="By person" detail={metric.label} />
    </>
  );
}

/** Both member callbacks take the pressed row. Without `onAbsencePress`, absence rows are not pressable. */
export function ReportList({ query, rangeLabel, onRangePress, onHoursPress, onAbsencePress }) {
  const [metricIndex, setMetricIndex] = useState(0);
  const metric = REPORT_METRICS[metricIndex];
  const onMemberPress = metric.isAbsence ? onAbsencePress : onHoursPress;
  const report = query.data;
  const members = rankRows(report?.members ?? [], metric);

  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl options={METRIC_OPTIONS} value={metricIndex} onChange={setMetricIndex} />
      </View>
      <CardList
        query={query}
        items={members}
        header={
          report && (
            <>
              <ChartCard
                metric={metric}
                report={report}
                rangeLabel={rangeLabel}
                onRangePress={onRangePress}
              />
              {members.length > 0 && <ReportSummary metric={metric} report={report} />}
            </>
          )
        }
        placeholder={
          <>
            <Placeholder height={330} />
            <ListPlaceholder rowCount={4} />
          </>
        }
        empty={
          <EmptyState
            icon={ChartColumn}
            tone="info"
            title={metric.emptyTitle}
            message="Try other dates, or come back once your team has worked."
          />
        }
        renderItem={(member) => (
          <FigureRow
            metric={metric}
            row={member}
            currency={report.currency}
            leading={<MemberAvatar name={member.name} />}
            onPress={onMemberPress && (() => onMemberPress(member))}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
