import type {
  ExternalDirectory,
  ExternalStorage,
  FileGateway,
  ReadableFile,
  SnapshotDirectory,
  TextFile,
} from '@/lib/services/file-gateway';

type FileContent = string | Uint8Array;
type FailingCall = 'pick' | 'read' | 'share' | 'listSnapshots' | 'writeSnapshot' | 'writeExternal';

function toBytes(content: FileContent): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

/** Files in memory. It has external storage, as Android does. */
export function createFakeFileGateway() {
  const sharedFiles: TextFile[] = [];
  const snapshotTexts = new Map<string, string>();
  const externalTexts = new Map<string, string>();
  const failingCalls = new Set<FailingCall>();
  let pickedFile: ReadableFile | undefined;
  let pickedDirectory: ExternalDirectory | undefined;

  function throwIfFailing(call: FailingCall) {
    if (failingCalls.has(call)) throw new Error(`Injected fault in the "${call}" call.`);
  }

  function createReadableFile(name: string, content: FileContent | undefined): ReadableFile {
    const bytes = content === undefined ? undefined : toBytes(content);
    return {
      name,
      size: bytes?.length,
      async readBytes() {
        throwIfFailing('read');
        if (!bytes) throw new Error(`The file "${name}" does not exist.`);
        return bytes;
      },
    };
  }

  const snapshots: SnapshotDirectory = {
    async listNames() {
      throwIfFailing('listSnapshots');
      return [...snapshotTexts.keys()];
    },
    readBytes: (name) => createReadableFile(name, snapshotTexts.get(name)).readBytes(),
    async writeText(name, text) {
      throwIfFailing('writeSnapshot');
      snapshotTexts.set(name, text);
    },
    removeFile: async (name) => void snapshotTexts.delete(name),
  };

  const externalStorage: ExternalStorage = {
    pickDirectory: async () => pickedDirectory,
    async createFile(directoryUri, { name, text }) {
      throwIfFailing('writeExternal');
      const uri = `${directoryUri}/${name}`;
      const unusedUri = externalTexts.has(uri) ? `${uri} (${externalTexts.size})` : uri;
      externalTexts.set(unusedUri, text);
      return unusedUri;
    },
    removeFile: async (fileUri) => void externalTexts.delete(fileUri),
  };

  const gateway: FileGateway = {
    async pickFile() {
      throwIfFailing('pick');
      return pickedFile;
    },
    openFile: async (uri) =>
      createReadableFile(uri.slice(uri.lastIndexOf('/') + 1), externalTexts.get(uri)),
    async shareFile(file) {
      throwIfFailing('share');
      sharedFiles.push(file);
    },
    snapshots,
    externalStorage,
  };

  return {
    ...gateway,
    /** Every file that was passed to the share sheet, in order. */
    sharedFiles,
    /** The snapshot directory, by file name. */
    snapshotTexts,
    /** The files outside the app, by URI. */
    externalTexts,
    /** The calls in this set reject. */
    failingCalls,
    /** Sets what the file picker returns. Until then the picker is cancelled. */
    setPickedFile(name: string, content: FileContent, overrides?: Pick<ReadableFile, 'size'>) {
      pickedFile = { ...createReadableFile(name, content), ...overrides };
    },
    /** Sets what the directory picker returns. Until then the picker is cancelled. */
    setPickedDirectory(directory: ExternalDirectory) {
      pickedDirectory = directory;
    },
  };
}
