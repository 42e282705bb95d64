import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type {
  ExternalStorage,
  FileGateway,
  ReadableFile,
  SnapshotDirectory,
  TextFile,
} from '@/lib/services/file-gateway';

const PARTIAL_FILE_NAME = 'snapshot.partial';
const PICKER_CANCELLED_CODE = 'ERR_PICKER_CANCELLED';

export function createDeviceFileGateway(): FileGateway {
  return {
    pickFile,
    openFile,
    shareFile,
    snapshots: createSnapshotDirectory(),
    externalStorage: Platform.OS === 'android' ? externalStorage : undefined,
  };
}

async function pickFile(): Promise<ReadableFile | undefined> {
  // The picker filters by MIME type only, and `.routy` has none. A copy in the cache is not needed:
  // Android reads the `content:` URI directly, and the iOS picker already returns a copy.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return undefined;
  const readBytes = async () => new File(asset.uri).bytes();
  return { name: asset.name, size: asset.size ?? undefined, readBytes };
}

async function openFile(uri: string): Promise<ReadableFile> {
  const file = new File(uri);

  async function readBytes() {
    const bytes = await file.bytes();
    // iOS delivers a copy in `Inbox`, where it would stay for good, even after a reset.
    if (Platform.OS === 'ios') {
      const inboxCopy = new File(Paths.document, 'Inbox', file.name);
      if (inboxCopy.exists) inboxCopy.delete();
    }
    return bytes;
  }
  // `size` is 0 or null when the provider does not report it.
  return { name: file.name, size: file.size || undefined, readBytes };
}

async function shareFile({ name, mimeType, text }: TextFile) {
  // The receiving app may read the file after `shareAsync` resolves, so it stays until the next call.
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, name);
  file.write(text);
  // iOS takes the type from the file's extension.
  await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType } : {});
}

function createSnapshotDirectory(): SnapshotDirectory {
  // The Android backup rules exclude this path.
  const directory = new Directory(Paths.document, 'snapshots');
  return {
    async listNames() {
      const names = directory.exists ? directory.list().map((entry) => entry.name) : [];
      return names.filter((name) => name !== PARTIAL_FILE_NAME);
    },
    readBytes: async (name) => new File(directory, name).bytes(),
    async writeText(name, text) {
      directory.create({ idempotent: true });
      // `write` is not atomic. The move is synchronous so that two writes cannot interleave.
      const file = new File(directory, PARTIAL_FILE_NAME);
      try {
        file.write(text);
        file.moveSync(new File(directory, name), { overwrite: true });
      } catch (error) {
        if (file.exists) file.delete();
        throw error;
      }
    },
    removeFile: async (name) => new File(directory, name).delete(),
  };
}

const externalStorage: ExternalStorage = {
  async pickDirectory() {
    try {
      const { uri, name } = await Directory.pickDirectoryAsync();
      // The last segment of a tree URI starts with the volume, as in `primary:Backups`.
      return { uri, name: name.slice(name.indexOf(':') + 1) };
    } catch (error) {
      if ((error as { code?: string }).code === PICKER_CANCELLED_CODE) return undefined;
      throw error;
    }
  },

  async createFile(directoryUri, { name, mimeType, text }) {
    const file = new Directory(directoryUri).createFile(name, mimeType);
    try {
      file.write(text);
    } catch (error) {
      // A truncated file would look like a backup.
      file.delete();
      throw error;
    }
    return file.uri;
  },

  removeFile: async (fileUri) => new File(fileUri).delete(),
};
