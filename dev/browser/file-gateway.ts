import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileGateway, ReadableFile, TextFile } from '@/lib/services/file-gateway';

// A separate database, so that snapshots outlive damaged app data as they do on a phone.
const snapshotStore = createStore('dayleaf-snapshots', 'files');

function pickFile(): Promise<ReadableFile | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(undefined));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file && {
          name: file.name,
          size: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        },
      );
    });
    input.click();
  });
}

async function downloadFile({ name, mimeType, text }: TextFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createPreviewFileGateway(): FileGateway {
  return {
    pickFile,
    openFile: (uri) => Promise.reject(new Error(`A browser cannot open the URI "${uri}".`)),
    shareFile: downloadFile,
    snapshots: {
      listNames: () => keys<string>(snapshotStore),
      readBytes: async (name) => new TextEncoder().encode(await get<string>(name, snapshotStore)),
      writeText: (name, text) => set(name, text, snapshotStore),
      removeFile: (name) => del(name, snapshotStore),
    },
    externalStorage: undefined,
  };
}
