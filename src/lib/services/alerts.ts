type AlertAction<Id extends string> = { id: Id; label: string; isDestructive?: boolean };

export type AlertRequest<Id extends string = string> = {
  title: string;
  message?: string;
  cancelLabel: string;
  /** At most two, because an Android alert has three buttons and one of them cancels. */
  actions: [] | [AlertAction<Id>] | [AlertAction<Id>, AlertAction<Id>];
};

export type Alerts = {
  /** Resolves to the id of the chosen action, or to undefined when the alert is cancelled. */
  showAlert<Id extends string>(request: AlertRequest<Id>): Promise<Id | undefined>;
};
