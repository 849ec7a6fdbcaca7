import { formatTick, listAxisTicks, listTimelineRows } from '../../src/features/cover/lib/timeline';
import { buildRotaShift, buildRotaWeek } from '../factories/rotaWeeks';

const NIGHT_SHIFT = buildRotaShift({ date: '2027-01-12', startTime: '22:00', endTime: '07:00' });

const listRows = (shift, date) => listTimelineRows([buildRotaWeek({ shifts: [shift] })], [], date);

it("starts the previous night's shift at midnight", () => {
  expect(listRows(NIGHT_SHIFT, '2027-01-13')).toMatchObject([{ startMinute: 0, endMinute: 420 }]);
});

it('omits a shift that ended at midnight', () => {
  expect(listRows({ ...NIGHT_SHIFT, endTime: '00:00' }, '2027-01-13')).toEqual([]);
});

it('extends the axis past midnight for a night shift', () => {
  expect(listAxisTicks(listRows(NIGHT_SHIFT, '2027-01-12')).map(formatTick)).toEqual([
    '22',
    '00',
    '02',
    '04',
    '06',
    '08',
  ]);
});
