export function useDailySnapshot() {}
