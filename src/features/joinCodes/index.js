export function useJoinLink() {}
