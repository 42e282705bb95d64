import type { LocalDate } from '@/lib/domain/dates';

export function TodoSection(_props: { date: LocalDate }) {
  return null;
}
