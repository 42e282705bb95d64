// expo-file-system in memory. It throws where the library's Kotlin and Swift sources throw.

const texts = new Map<string, string>();
const directoryUris = new Set<string>();

export const fileSystemMock = {
  /** File contents by URI. */
  texts,
  /** Makes each write store half of its text and then throw. */
  isDiskFull: false,
  reset() {
    texts.clear();
    directoryUris.clear();
    fileSystemMock.isDiskFull = false;
  },
};

export const Paths = { cache: 'file:///cache', document: 'file:///document' };

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return decodeURIComponent(this.uri).split('/').at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return texts.has(this.uri);
  }

  async bytes() {
    return new TextEncoder().encode(this.readText());
  }

  write(text: string) {
    const parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (!this.exists && !directoryUris.has(parentUri)) {
      throw new Error(`The directory "${parentUri}" does not exist.`);
    }
    texts.set(this.uri, fileSystemMock.isDiskFull ? text.slice(0, text.length / 2) : text);
    if (fileSystemMock.isDiskFull) throw new Error('No space left on device.');
  }

  moveSync(destination: File, options?: { overwrite?: boolean }) {
    if (destination.exists && !options?.overwrite) throw new Error('The destination exists.');
    texts.set(destination.uri, this.readText());
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!texts.delete(this.uri)) throw new Error(`The file "${this.uri}" does not exist.`);
  }

  private readText() {
    const text = texts.get(this.uri);
    if (text === undefined) throw new Error(`The file "${this.uri}" does not exist.`);
    return text;
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  get exists() {
    return directoryUris.has(this.uri);
  }

  create(options?: { idempotent?: boolean }) {
    if (this.exists && !options?.idempotent) throw new Error('The directory exists.');
    directoryUris.add(this.uri);
  }

  createFile(name: string) {
    const file = new File(this, name);
    texts.set(file.uri, '');
    return file;
  }

  list() {
    if (!this.exists) throw new Error(`The directory "${this.uri}" does not exist.`);
    const uris = [...texts.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    directoryUris.delete(this.uri);
  }
}
