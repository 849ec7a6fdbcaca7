export function useClockQueueSync() {}
