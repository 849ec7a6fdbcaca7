// How each tab of the report reads a set of figures: the totals, or those of a week, branch or person.
import { formatCount, formatHoursMinutes } from '../../../lib/numberFormats';
import { joinDetails } from '../../../lib/textFormats';
import { describeAbsence, describeOvertime, formatPay } from '../../payRules';

const HIGH_OVERTIME_RATIO = 0.1;

/** One decimal place under 10, none above, and thousands as `12.3k` from 10,000. */
function formatRounded(value) {
  if (value >= 10_000) return `${Number((value / 1000).toFixed(1))}k`;
  return value.toLocaleString('en-GB', { maximumFractionDigits: value < 10 ? 1 : 0 });
}

const formatBarHours = (minutes) => formatRounded(minutes / 60);
const formatRoundedHours = (minutes) => `${formatBarHours(minutes)} h`;

const describeOvertimeShare = ({ overtimeMinutes, workedMinutes }) =>
  overtimeMinutes > 0 ? `${formatRounded((overtimeMinutes / workedMinutes) * 100)}% of hours worked` : null;

const describeUnpriced = ({ unpricedMinutes }) =>
  unpricedMinutes > 0 ? `${formatHoursMinutes(unpricedMinutes)} with no rate` : null;

const getOtherLeaveDays = (figures) => figures.unpaidLeaveDays + figures.otherLeaveDays;

const OVERTIME_SERIES = {
  label: 'Overtime',
  getColor: ({ colors }) => colors.chartOvertime,
  getValue: (figures) => figures.overtimeMinutes,
};

const hoursMetric = {
  label: 'Hours',
  emptyTitle: 'No hours on these dates',
  showsPlan: true,
  isRowHighlighted: (figures) => figures.overtimeMinutes > figures.workedMinutes * HIGH_OVERTIME_RATIO,
  series: [
    {
      label: 'Regular',
      getColor: ({ colors }) => colors.chartRegular,
      getValue: (figures) => figures.workedMinutes - figures.overtimeMinutes,
    },
    OVERTIME_SERIES,
  ],
  getValue: (figures) => figures.workedMinutes,
  hasFigures: (figures) => figures.workedMinutes + figures.plannedMinutes > 0,
  formatTotal: formatRoundedHours,
  formatBar: formatBarHours,
  formatRow: formatHoursMinutes,
  describeTotal: ({ overtimeMinutes }) =>
    overtimeMinutes > 0 && `${formatRoundedHours(overtimeMinutes)} overtime`,
  describeRow: (figures) =>
    joinDetails(`${formatHoursMinutes(figures.plannedMinutes)} planned`, describeOvertime(figures)),
};

const overtimeMetric = {
  label: 'Overtime',
  emptyTitle: 'No overtime on these dates',
  series: [OVERTIME_SERIES],
  getValue: OVERTIME_SERIES.getValue,
  hasFigures: (figures) => figures.overtimeMinutes > 0,
  formatTotal: formatRoundedHours,
  formatBar: formatBarHours,
  formatRow: formatHoursMinutes,
  describeTotal: describeOvertimeShare,
  describeRow: describeOvertimeShare,
};

const costMetric = {
  label: 'Cost',
  emptyTitle: 'No hours to cost on these dates',
  series: [
    {
      label: 'Pay for hours worked',
      getColor: ({ colors }) => colors.chartRegular,
      getValue: (figures) => figures.payPence ?? 0,
    },
  ],
  getValue: (figures) => figures.payPence,
  hasFigures: (figures) => figures.workedMinutes > 0,
  formatTotal: formatPay,
  formatBar: (pence) => (pence === null ? '–' : formatRounded(pence / 100)),
  formatRow: formatPay,
  describeTotal: describeUnpriced,
  describeRow: (figures) =>
    describeUnpriced(figures) ?? `${formatHoursMinutes(figures.workedMinutes)} worked`,
};

const getAbsenceDays = (figures) =>
  figures.annualLeaveDays + getOtherLeaveDays(figures) + (figures.sickDays ?? 0);
const formatDays = (dayCount) => formatCount(dayCount, 'day');

const absenceMetric = {
  label: 'Absence',
  emptyTitle: 'No time off on these dates',
  isAbsence: true,
  series: [
    {
      label: 'Annual leave',
      getColor: ({ colors }) => colors.chartRegular,
      getValue: (figures) => figures.annualLeaveDays,
    },
    { label: 'Other leave', getColor: ({ tones }) => tones.teal.foreground, getValue: getOtherLeaveDays },
    {
      label: 'Sick',
      getColor: ({ colors }) => colors.chartOvertime,
      getValue: (figures) => figures.sickDays,
    },
  ],
  getValue: getAbsenceDays,
  hasFigures: (figures) => getAbsenceDays(figures) > 0,
  formatTotal: formatDays,
  formatBar: String,
  formatRow: formatDays,
  describeTotal: ({ sickDays }) => sickDays > 0 && formatCount(sickDays, 'sick day'),
  describeRow: describeAbsence,
};

/** A series whose value is null is hidden from this user. */
export const REPORT_METRICS = [hoursMetric, overtimeMetric, costMetric, absenceMetric];
