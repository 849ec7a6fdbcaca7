export { AbsenceCalendar } from './components/AbsenceCalendar';
export { AbsenceRow } from './components/AbsenceRow';
export { AbsenceSummaryCard } from './components/AbsenceSummaryCard';
export { AbsentMemberField } from './components/AbsentMemberField';
export { AffectedShiftRow } from './components/AffectedShiftRow';
export { DateRangeField } from './components/DateRangeField';
