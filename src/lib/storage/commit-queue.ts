type CommitQueue = {
  /** Resolves to true once the state at the time of this call is stored, and to false on failure. */
  requestCommit(): Promise<boolean>;
};

type CommitQueueOptions = {
  /** Stores the state as it is at the time of the call. */
  commit: () => Promise<void>;
  /** Returns the state in memory to the last stored state. */
  rollBack: () => void;
};

/** Runs one commit at a time. Requests made during a commit share the next one. */
export function createCommitQueue({ commit, rollBack }: CommitQueueOptions): CommitQueue {
  const waitingRequests: ((isCommitted: boolean) => void)[] = [];
  let isRunning = false;

  async function processRequests() {
    isRunning = true;
    while (waitingRequests.length > 0) {
      const requests = waitingRequests.splice(0);
      try {
        await commit();
        requests.forEach((resolve) => resolve(true));
      } catch {
        // The waiting changes were made on top of the failed ones, so the rollback drops them too.
        requests.push(...waitingRequests.splice(0));
        rollBack();
        requests.forEach((resolve) => resolve(false));
      }
    }
    isRunning = false;
  }

  return {
    requestCommit() {
      return new Promise((resolve) => {
        waitingRequests.push(resolve);
        if (!isRunning) void processRequests();
      });
    },
  };
}
