export function useLauncherShortcuts() {}
