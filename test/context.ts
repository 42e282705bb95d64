import type { ChangeContext } from '@/lib/domain/change-set';

/** The context of a change at the UTC time `dateTime`, such as `2026-03-10T10:00`. */
export function createContextAt(dateTime: string): ChangeContext {
  const now = Date.parse(`${dateTime}Z`);
  return { now, today: dateTime.slice(0, 10), createId: () => crypto.randomUUID() };
}
