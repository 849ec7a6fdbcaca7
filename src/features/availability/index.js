export { DailyWindowFields } from './components/DailyWindowFields';
export { UnavailablePeriodSheet } from './components/UnavailablePeriodSheet';
export { WeekdaysField } from './components/WeekdaysField';
export { useBranchUnavailabilityQuery, useUnavailablePeriodsQuery } from './hooks/availabilityQueries';
export { formatDailyWindow, formatRecurrence } from './lib/windowFormats';
