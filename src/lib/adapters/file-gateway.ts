import type { FileGateway } from '@/lib/services/file-gateway';

export function createDeviceFileGateway(): FileGateway {
  return {};
}
