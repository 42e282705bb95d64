export const SHORTCUT_IDS = ['addTodo', 'today', 'stats'] as const;

export type ShortcutId = (typeof SHORTCUT_IDS)[number];
export type Shortcut = { id: ShortcutId; title: string };

/** The menu that a long press on the app's icon opens. */
export type LauncherShortcuts = {
  setShortcuts(shortcuts: Shortcut[]): Promise<void>;
  /** `listener` first receives the shortcut that launched the app. Returns the unsubscriber. */
  subscribeToSelections(listener: (id: ShortcutId) => void): () => void;
};
