export { AmendmentDecisionButtons, WithdrawAmendmentButton } from './components/AmendmentActions';
export { AmendmentDetail } from './components/AmendmentDetail';
export { EntryActions, VoidEntryButton } from './components/EntryActions';
export { EntryDetail } from './components/EntryDetail';
export { EntryForm } from './components/EntryForm';
export { EntryTimeline } from './components/EntryTimeline';
export { PendingAmendments } from './components/PendingAmendments';
export { RecordPlaceholder } from './components/RecordPlaceholder';
export { TimeEntryRow } from './components/TimeEntryRow';
export { TodayOverview } from './components/TodayOverview';
export {
  useAmendmentQuery,
  useApproveAmendmentMutation,
  useApproveEntriesMutation,
  useEntryDefaultsQuery,
  useEntryQuery,
} from './hooks/timeQueries';
export { hasOverlap } from './lib/entryFlags';
export { countElapsedMinutes, toTypedTimes } from './lib/entryTimes';
