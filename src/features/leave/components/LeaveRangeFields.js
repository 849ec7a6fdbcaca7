import { RowGroup, SegmentedControl, SwitchRow } from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { DateRangeField } from '../../absences';
import { useFormRange } from '../hooks/useFormRange';

const WHOLE_DAYS = { halfStart: false, halfEnd: false };
const DAY_PART_OPTIONS = [
  { value: 'day', label: 'Full day', flags: WHOLE_DAYS },
  { value: 'morning', label: 'Morning', flags: { halfStart: false, halfEnd: true } },
  { value: 'afternoon', label: 'Afternoon', flags: { halfStart: true, halfEnd: false } },
];

function HalfDayControls({ range: { startDate, endDate, halfStart, halfEnd }, onChange }) {
  if (startDate === endDate) {
    return (
      <SegmentedControl
        options={DAY_PART_OPTIONS}
        value={
          DAY_PART_OPTIONS.find(({ flags }) => flags.halfStart === halfStart && flags.halfEnd === halfEnd)
            ?.value
        }
        onChange={(part) => onChange(DAY_PART_OPTIONS.find(({ value }) => value === part).flags)}
      />
    );
  }
  return (
    <RowGroup>
      <SwitchRow
        label="Start at midday"
        hint={`Half day on ${formatDate(startDate)}`}
        value={halfStart}
        onChange={(isHalfDay) => onChange({ halfStart: isHalfDay, halfEnd })}
      />
      <SwitchRow
        label="End at midday"
        hint={`Half day on ${formatDate(endDate)}`}
        value={halfEnd}
        onChange={(isHalfDay) => onChange({ halfStart, halfEnd: isHalfDay })}
      />
    </RowGroup>
  );
}

/** The calendar and half-day controls of a `form` that has the fields of `EMPTY_RANGE`. */
export function LeaveRangeFields({ form, initialDate, limits }) {
  const range = useFormRange(form);

  function setHalfDays({ halfStart, halfEnd }) {
    form.setValue('halfStart', halfStart);
    form.setValue('halfEnd', halfEnd);
  }

  // A half day belongs to the dates that were selected; one chosen before any date applies to the first.
  function clearStaleHalfDays() {
    if (range.startDate !== null) setHalfDays(WHOLE_DAYS);
  }

  return (
    <>
      <DateRangeField
        control={form.control}
        initialDate={initialDate}
        limits={limits}
        onChange={clearStaleHalfDays}
      />
      <HalfDayControls range={range} onChange={setHalfDays} />
    </>
  );
}
