import { getDocumentAsync } from 'expo-document-picker';
import { contentByUri } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { backupFiles } from '../../src/services/adapters/backupFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const contents = new Map();
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return contents.has(this.uri);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      [...contents.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .forEach((uri) => contents.delete(uri));
    }
  }
  class Directory extends Entry {
    create() {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      contents.set(this.uri, null);
    }
  }
  class File extends Entry {
    get size() {
      return contents.get(this.uri).length;
    }
    write(text) {
      contents.set(this.uri, text);
    }
    async bytes() {
      return Buffer.from(contents.get(this.uri));
    }
  }
  return { contentByUri: contents, Directory, File, Paths: { cache: 'cache' } };
});

const IS_IOS = Platform.OS === 'ios';

function pickAsset(fields) {
  contentByUri.set('picked', 'abc');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'picked', ...fields }] });
  return backupFiles.pickFile();
}

beforeEach(() => contentByUri.clear());

test('shareFile shares the written file as JSON', async () => {
  await backupFiles.shareFile('a.json', '{}');
  expect(contentByUri.get('cache/exports/a.json')).toBe('{}');
  expect(shareAsync).toHaveBeenCalledWith('cache/exports/a.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('earlier exports do not pile up', async () => {
  await backupFiles.shareFile('a.json', '{}');
  await backupFiles.shareFile('b.json', '{}');
  expect([...contentByUri.keys()]).toEqual(['cache/exports', 'cache/exports/b.json']);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await backupFiles.pickFile()).toBeNull();
});

test('the picker accepts any type, and copies only on iOS', async () => {
  await pickAsset({ size: 3 });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: IS_IOS });
});

test('a picked file gives its bytes', async () => {
  expect(await (await pickAsset({ size: 3 })).readBytes()).toEqual(Buffer.from('abc'));
});

test('a size that the provider omits comes from the file', async () => {
  expect((await pickAsset({})).sizeInBytes).toBe(3);
});

test('release deletes the iOS copy and never the Android original', async () => {
  (await pickAsset({ size: 3 })).release();
  expect(contentByUri.has('picked')).toBe(!IS_IOS);
});
