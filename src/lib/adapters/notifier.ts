import type { Notifier } from '@/lib/services/notifier';

export function createDeviceNotifier(): Notifier {
  return {};
}
