export type ReadableFile = {
  name: string;
  /** In bytes. Undefined when the file's provider does not report it. */
  size: number | undefined;
  readBytes(): Promise<Uint8Array>;
};

/** `text` is written as UTF-8. */
export type TextFile = { name: string; mimeType: string; text: string };

/** The app's private directory of automatic backups. */
export type SnapshotDirectory = {
  listNames(): Promise<string[]>;
  readBytes(name: string): Promise<Uint8Array>;
  /** Atomic: `name` is listed only once all of `text` is written. Replaces an existing file. */
  writeText(name: string, text: string): Promise<void>;
  removeFile(name: string): Promise<void>;
};

export type ExternalDirectory = { uri: string; name: string };

/** Directories outside the app, to which the user grants lasting access. */
export type ExternalStorage = {
  /** Resolves to undefined when the user cancels. */
  pickDirectory(): Promise<ExternalDirectory | undefined>;
  /** Resolves to the new file's URI. An existing file with the same name is not replaced. */
  createFile(directoryUri: string, file: TextFile): Promise<string>;
  removeFile(fileUri: string): Promise<void>;
};

export type FileGateway = {
  /** Offers files of every type. Resolves to undefined when the user cancels. */
  pickFile(): Promise<ReadableFile | undefined>;
  /** Opens a `file:` or `content:` URI that another app passed to this one. */
  openFile(uri: string): Promise<ReadableFile>;
  /** Opens the share sheet. It also resolves when the user cancels, so it proves no saved copy. */
  shareFile(file: TextFile): Promise<void>;
  snapshots: SnapshotDirectory;
  /** Undefined on iOS, where access to a directory ends with the process. */
  externalStorage: ExternalStorage | undefined;
};
