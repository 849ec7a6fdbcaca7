export { getReportExportSource } from './api/reportRequests';
export { MemberStatistics } from './components/MemberStatistics';
export { PlannedCost } from './components/PlannedCost';
export { ReportList } from './components/ReportList';
export { useHoursReportQuery } from './hooks/reportQueries';
export { useRangePicker } from './hooks/useRangePicker';
