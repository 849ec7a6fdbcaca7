export function usePushMessages() {}
export function useShiftReminders() {}
