import { LIMITS } from '@windrow/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from './native-files';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'stock.csv', mimeType: 'text/csv', content: 'Çağrı;40' };

function createCacheFile(fileName, content) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

function pickFile({ uri }, size?: number) {
  const assets = [{ name: 'fields.kml', uri, size }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  return nativeFiles.pickFiles();
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

it('picks files of any type and reads their cached copies', async () => {
  const [file] = await pickFile(createCacheFile('picked', 'AB'));

  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: '*/*',
    multiple: true,
    copyToCacheDirectory: true,
  });
  expect(file).toMatchObject({ name: 'fields.kml', sizeBytes: null });
  expect([...(await file.readBytes())]).toEqual([65, 66]);
});

it('deletes the cached copy of a picked file after reading it', async () => {
  const cachedFile = createCacheFile('picked', 'AB');
  const [file] = await pickFile(cachedFile);

  await file.readBytes();

  expect(cachedFile.exists).toBe(false);
});

it('deletes the cached copy of a picked file that cannot be read', async () => {
  const cachedFile = createCacheFile('picked', 'AB');
  const [file] = await pickFile(cachedFile);
  jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('read failed'));

  await expect(file.readBytes()).rejects.toThrow('read failed');

  expect(cachedFile.exists).toBe(false);
});

it('deletes the cached copy of a picked file that exceeds the import limit', async () => {
  const cachedFile = createCacheFile('picked', 'AB');

  await pickFile(cachedFile, LIMITS.importedFileBytes + 1);

  expect(cachedFile.exists).toBe(false);
});

it('returns no files when picking is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await nativeFiles.pickFiles()).toEqual([]);
});

it('shares content as a file URL with its name and MIME type', async () => {
  await nativeFiles.shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/stock\.csv$/), {
    mimeType: 'text/csv',
  });
  expect(await getSharedFile().text()).toBe('Çağrı;40');
});

it('deletes the previous export', async () => {
  await nativeFiles.shareFile(CSV_FILE);
  const previousFile = getSharedFile();

  await nativeFiles.shareFile({ ...CSV_FILE, fileName: 'sales.csv' });

  expect(previousFile.exists).toBe(false);
});

it.each([
  [false, { width: 595, height: 842 }],
  [true, { width: 842, height: 595 }],
])('prints A4 with isLandscape %s and renames the PDF', async (isLandscape, pageSize) => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValueOnce({ uri: createCacheFile('random.pdf', '%PDF').uri });

  await nativeFiles.sharePdf({ fileName: 'stock.pdf', html: '<p>40</p>', isLandscape });

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '<p>40</p>', ...pageSize }),
  );
  expect(getSharedFile().name).toBe('stock.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
});
