import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import { Banner, IconTile, ListRow, RowGroup, SectionHeader } from '../../../components';
import { formatDate } from '../../../lib/dateFormats';
import { AbsenceRow, AffectedShiftRow } from '../../absences';
import { formatLeaveDates } from '../lib/leaveFormats';
import { BalanceEffectBanner } from './BalanceEffectBanner';

/** What approving a request would do to the balance, the team and the rota. */
export function LeaveImpact({ impact: { balanceEffect, colleagueAbsences, openedShifts, shortfalls } }) {
  return (
    <>
      <BalanceEffectBanner isOverBalance={balanceEffect.isOverBalance} title={balanceEffect.message} />
      {shortfalls.length > 0 && (
        <Banner
          tone="danger"
          title="Approving leaves the rota short."
          message={shortfalls.map(({ date, message }) => `\n${formatDate(date)}: ${message}`).join('')}
        />
      )}

      <SectionHeader title="Who else is off" />
      <RowGroup>
        {colleagueAbsences.map((absence, index) => (
          <AbsenceRow
            key={index}
            absence={absence}
            subtitle={absence.endDate ? formatLeaveDates(absence) : `From ${formatDate(absence.startDate)}`}
          />
        ))}
        {colleagueAbsences.length === 0 && (
          <ListRow leading={<IconTile icon={UserCheck} tone="success" />} title="Nobody else is off" />
        )}
      </RowGroup>

      <SectionHeader title="Shifts that will open" />
      <RowGroup>
        {openedShifts.map((shift) => (
          <AffectedShiftRow key={shift.id} shift={shift} />
        ))}
        {openedShifts.length === 0 && (
          <ListRow
            leading={<IconTile icon={CalendarCheck} tone="success" />}
            title="No shifts on these dates"
          />
        )}
      </RowGroup>
    </>
  );
}
