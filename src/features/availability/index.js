export { UnavailablePeriodSheet } from './components/UnavailablePeriodSheet';
export { DailyWindowFields, WeekdaysField } from './components/WindowFields';
export { useBranchUnavailabilityQuery, useUnavailablePeriodsQuery } from './hooks/availabilityQueries';
export { formatDailyWindow, formatRecurrence } from './lib/windowFormats';
