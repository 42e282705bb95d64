import type { FileGateway } from '@/lib/services/file-gateway';

export function createFakeFileGateway(): FileGateway {
  return {};
}
