import type { Clock } from '@/lib/services/clock';
import type { FileGateway } from '@/lib/services/file-gateway';

export function createPreviewFileGateway(_clock: Clock): FileGateway {
  return {};
}
