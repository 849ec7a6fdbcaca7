export { getTimesheetExportSource } from './api/timesheetRequests';
export { ApproveEntriesButton } from './components/ApproveEntriesButton';
export { TeamTimesheetList } from './components/TeamTimesheetList';
export { TimesheetDetails } from './components/TimesheetDetails';
export { TimesheetPlaceholder } from './components/TimesheetTiles';
export { useTeamTimesheetsQuery, useTimesheetQuery } from './hooks/timesheetQueries';
