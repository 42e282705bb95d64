import type { Clock } from '@/lib/services/clock';
import type { Notifier } from '@/lib/services/notifier';

export function createPreviewNotifier(_clock: Clock): Notifier {
  return {};
}
