import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileSystemMock } from '@test/file-system-mock';

import { createDeviceFileGateway } from './file-gateway';

jest.mock('expo-file-system', () => jest.requireActual('@test/file-system-mock'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const backupFile = { name: 'a.routy', mimeType: 'application/octet-stream', text: '물 💧' };
const decodeText = (bytes?: Uint8Array) => new TextDecoder().decode(bytes);

beforeEach(() => fileSystemMock.reset());

describe('the file picker', () => {
  test('gives the chosen file’s name and bytes, and no size when it is null', async () => {
    fileSystemMock.texts.set('content://downloads/7', '물 💧');
    const asset = { uri: 'content://downloads/7', name: 'a.routy', size: null };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset as never] });

    const file = await createDeviceFileGateway().pickFile();

    expect(file).toMatchObject({ name: 'a.routy', size: undefined });
    expect(decodeText(await file?.readBytes())).toBe('물 💧');
  });

  test('gives nothing when it is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await createDeviceFileGateway().pickFile()).toBeUndefined();
  });
});

test('a file that another app opened is read and left where it is', async () => {
  fileSystemMock.texts.set('content://downloads/7', '물 💧');

  const file = await createDeviceFileGateway().openFile('content://downloads/7');

  expect(decodeText(await file.readBytes())).toBe('물 💧');
  expect(fileSystemMock.texts.size).toBe(1);
});

describe('sharing', () => {
  test('passes a cached file, with a MIME type on Android only', async () => {
    await createDeviceFileGateway().shareFile(backupFile);

    const options = Platform.OS === 'android' ? { mimeType: 'application/octet-stream' } : {};
    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/a.routy', options);
  });

  test('removes the previously shared file', async () => {
    const gateway = createDeviceFileGateway();

    await gateway.shareFile(backupFile);
    await gateway.shareFile({ ...backupFile, name: 'b.routy' });

    expect([...fileSystemMock.texts]).toEqual([['file:///cache/shared/b.routy', '물 💧']]);
  });
});

describe('the snapshot directory', () => {
  test('is empty on a fresh install', async () => {
    expect(await createDeviceFileGateway().snapshots.listNames()).toEqual([]);
  });

  test('keeps its files under snapshots/ in the document directory', async () => {
    const { snapshots } = createDeviceFileGateway();

    await snapshots.writeText('a.routy', 'first');
    await snapshots.writeText('b.routy', 'second');
    await snapshots.removeFile('a.routy');

    expect([...fileSystemMock.texts]).toEqual([['file:///document/snapshots/b.routy', 'second']]);
  });

  test('holds no part of a file whose write failed', async () => {
    const { snapshots } = createDeviceFileGateway();
    fileSystemMock.isDiskFull = true;

    await expect(snapshots.writeText('a.routy', 'text')).rejects.toThrow();

    expect(fileSystemMock.texts.size).toBe(0);
  });

  test('does not list the partial file of a process that died', async () => {
    const { snapshots } = createDeviceFileGateway();
    await snapshots.writeText('a.routy', 'text');
    fileSystemMock.texts.set('file:///document/snapshots/snapshot.partial', 'te');

    expect(await snapshots.listNames()).toEqual(['a.routy']);
  });
});

if (Platform.OS === 'ios') {
  test('the copy that iOS puts in Inbox is removed once it is read', async () => {
    fileSystemMock.texts.set('file:///document/Inbox/a.routy', 'text');
    const file = await createDeviceFileGateway().openFile('file:///document/Inbox/a.routy');

    await file.readBytes();

    expect(fileSystemMock.texts.size).toBe(0);
  });

  test('iOS has no external storage', () => {
    expect(createDeviceFileGateway().externalStorage).toBeUndefined();
  });
} else {
  describe('external storage', () => {
    const externalStorage = createDeviceFileGateway().externalStorage!;
    const uri = 'content://com.android.externalstorage.documents/tree/primary%3ABackups';

    test('names the picked directory without its volume', async () => {
      jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(new Directory(uri));

      expect(await externalStorage.pickDirectory()).toEqual({ uri, name: 'Backups' });
    });

    test('gives nothing when the directory picker is cancelled', async () => {
      jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

      expect(await externalStorage.pickDirectory()).toBeUndefined();
    });

    test('writes a file into the directory', async () => {
      const fileUri = await externalStorage.createFile(uri, backupFile);

      expect(fileSystemMock.texts.get(fileUri)).toBe('물 💧');
    });

    test('leaves no truncated file after a failed write', async () => {
      fileSystemMock.isDiskFull = true;

      await expect(externalStorage.createFile(uri, backupFile)).rejects.toThrow();

      expect(fileSystemMock.texts.size).toBe(0);
    });
  });
}
