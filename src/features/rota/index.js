export { useOfflineRota, useRotaWeekQuery } from './hooks/rotaWeekQueries';
