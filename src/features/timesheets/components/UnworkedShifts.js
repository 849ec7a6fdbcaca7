import { DateTile, ListRow, RowGroup, SectionHeader } from '../../../components';
import { formatTimeRange } from '../../../lib/dateFormats';

/** `onShiftPress` is undefined when the user can neither add nor request an entry. */
export function UnworkedShifts({ shifts, onShiftPress }) {
  if (shifts.length === 0) return null;
  return (
    <>
      <SectionHeader title="Shifts with no entry" detail="Not paid" />
      <RowGroup>
        {shifts.map((shift) => (
          <ListRow
            key={shift.id}
            leading={<DateTile date={shift.date} />}
            title={formatTimeRange(shift)}
            subtitle={onShiftPress && 'If it was worked, add the hours'}
            onPress={onShiftPress && (() => onShiftPress(shift.id))}
          />
        ))}
      </RowGroup>
    </>
  );
}
