export { DailyWindowFields } from './components/DailyWindowFields';
export { UnavailablePeriodSheet } from './components/UnavailablePeriodSheet';
export { useBranchUnavailabilityQuery, useUnavailablePeriodsQuery } from './hooks/availabilityQueries';
export { formatDailyWindow } from './lib/windowFormats';
