export { ClockButtons } from './components/ClockButtons';
export { ClockCard } from './components/ClockCard';
export { FailedEntries } from './components/FailedEntries';
export { ConnectionBanner, UnsentEventsBanner } from './components/QueueBanners';
export { TodayTimeline } from './components/TodayTimeline';
export { useClockQueueSync, useFailedEntries, useFlushClockQueue } from './hooks/queueHooks';
export { useClock } from './hooks/useClock';
