import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { OptionSheet } from '../../../components';
import { addDays, addMonths, formatDateAs, getWeekStart } from '../../../lib/dates';
import { formatPayPeriod } from '../../payRules';
import { useToday } from '../../session';
import { CustomRangeSheet } from '../components/CustomRangeSheet';
import { buildHoursReportOptions } from './reportQueries';

const CUSTOM_OPTION = { value: 'custom', label: 'Choose dates' };

const formatRange = ({ fromDate, toDate }) => formatPayPeriod({ startDate: fromDate, endDate: toDate });

function listPresetRanges(today) {
  const weekStart = getWeekStart(today);
  const monthStart = formatDateAs(today, 'YYYY-MM-01');
  return [
    { label: 'Last 5 weeks', fromDate: addDays(weekStart, -4 * 7), toDate: today },
    { label: 'Last 13 weeks', fromDate: addDays(weekStart, -12 * 7), toDate: today },
    { label: 'This month', fromDate: monthStart, toDate: today },
    { label: 'Last month', fromDate: addMonths(monthStart, -1), toDate: addDays(monthStart, -1) },
  ];
}

/** Returns the selected `range` (`{ label, fromDate, toDate }`), a function that opens the picker, and its `sheet`. */
export function useRangePicker(branchId) {
  const queryClient = useQueryClient();
  const presets = listPresetRanges(useToday());
  const [selection, setSelection] = useState({ value: 0 });
  const [openSheet, setOpenSheet] = useState(null);
  const range = selection.range ?? presets[selection.value];
  const closeSheet = () => setOpenSheet(null);

  // The report is fetched first, so that the sheet can show the server's refusal of a range.
  async function selectDates(dates) {
    await queryClient.fetchQuery(buildHoursReportOptions({ ...dates, branchId }));
    setSelection({ value: CUSTOM_OPTION.value, range: { ...dates, label: formatRange(dates) } });
  }

  const sheets = {
    presets: (
      <OptionSheet
        title="Dates"
        options={[
          ...presets.map((preset, index) => ({
            value: index,
            label: preset.label,
            description: formatRange(preset),
          })),
          CUSTOM_OPTION,
        ]}
        value={selection.value}
        onSelect={(value) =>
          value === CUSTOM_OPTION.value ? setOpenSheet('custom') : setSelection({ value })
        }
        onClose={closeSheet}
      />
    ),
    custom: <CustomRangeSheet range={range} onSelect={selectDates} onClose={closeSheet} />,
  };
  return { range, openPicker: () => setOpenSheet('presets'), sheet: sheets[openSheet] };
}
