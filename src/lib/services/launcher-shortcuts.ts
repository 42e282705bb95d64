export type LauncherShortcuts = Record<string, never>;
