import type { Routine } from '@/lib/domain/routine-schema';

export function PauseRow(_props: { routine: Routine }) {
  return null;
}
