import type { KeyValueStorage } from '@/lib/services/key-value-storage';

const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/**
 * - `reject`: the call fails and changes nothing.
 * - `partial`: the call applies its first half, as a `multiSet` can on iOS, and then fails.
 * - `applied`: the call applies fully but reports failure.
 */
export type FaultKind = 'reject' | 'partial' | 'applied';

type Fault = {
  /** The index of the failing write call, counted from when the fault is set. */
  callIndex: number;
  kind: FaultKind;
  /** Rejects every later write too, as after the process has died. */
  isPermanent?: boolean;
};

export type FakeStorage = ReturnType<typeof createFakeStorage>;

/** AsyncStorage in memory, with the limits and failures of the phones. */
export function createFakeStorage(entries: Iterable<[string, string]> = []) {
  const values = new Map(entries);
  const writtenKeys: string[] = [];
  let fault: Fault | undefined;
  let callCount = 0;

  function readValue(key: string): string | null {
    const value = values.get(key) ?? null;
    const mayBeTooLarge = value !== null && value.length * 3 > MAX_READABLE_BYTES;
    if (mayBeTooLarge && new TextEncoder().encode(value).length > MAX_READABLE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key "${key}".`);
    }
    return value;
  }

  async function runWrite<Item>(items: Item[], applyItem: (item: Item) => unknown) {
    const callIndex = callCount++;
    const hasDied = fault?.isPermanent && callIndex > fault.callIndex;
    const kind = hasDied ? 'reject' : callIndex === fault?.callIndex && fault.kind;
    const appliedCounts = {
      reject: 0,
      partial: Math.floor(items.length / 2),
      applied: items.length,
    };
    items.slice(0, appliedCounts[kind || 'applied']).forEach(applyItem);
    if (kind) throw new Error(`Injected "${kind}" fault at write call ${callIndex}.`);
  }

  function writeEntry([key, value]: [string, string]) {
    values.set(key, value);
    writtenKeys.push(key);
  }

  const storage: KeyValueStorage = {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    setItem: (key, value) => runWrite([[key, value] as [string, string]], writeEntry),
    multiSet: (pairs) => runWrite(pairs, writeEntry),
    multiRemove: (keys) => runWrite(keys, (key) => values.delete(key)),
  };

  return {
    ...storage,
    values,
    /** Every key that was written, in order. */
    writtenKeys,
    /** The number of write calls since the last `setFault`. */
    getCallCount: () => callCount,
    setFault(nextFault: Fault | undefined) {
      fault = nextFault;
      callCount = 0;
    },
  };
}
