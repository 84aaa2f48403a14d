import { exists, mkdir, unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import { fileSharing } from './fileSharing';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

test('writes the content unchanged as UTF-8', async () => {
  const content = '\uFEFFCafé 🍰,4.50\r\n';

  await fileSharing.shareCsvFile('bills.csv', content);

  expect(writeFile).toHaveBeenCalledWith('/cache/exports/bills.csv', content, 'utf8');
});

test('replaces lone surrogates, which UTF-8 cannot encode', async () => {
  await fileSharing.shareCsvFile('bills.csv', 'a\uD83C,b\uDF70');

  expect(writeFile).toHaveBeenCalledWith(expect.any(String), 'a\uFFFD,b\uFFFD', 'utf8');
});

test('shares the file as CSV without failing on cancellation', async () => {
  await fileSharing.shareCsvFile('bills.csv', '');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/bills.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('deletes earlier exports before writing the new one', async () => {
  const operations = [];
  exists.mockResolvedValue(true);
  unlink.mockImplementation(async () => operations.push('unlink'));
  mkdir.mockImplementation(async () => operations.push('mkdir'));
  writeFile.mockImplementation(async () => operations.push('writeFile'));

  await fileSharing.shareCsvFile('bills.csv', '');

  expect(operations).toEqual(['unlink', 'mkdir', 'writeFile']);
});

test('rejects without opening the share sheet when the write fails', async () => {
  writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(fileSharing.shareCsvFile('bills.csv', '')).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});

test('deletes only the export directory', async () => {
  exists.mockResolvedValue(true);

  await fileSharing.deleteSharedFiles();

  expect(unlink.mock.calls).toEqual([['/cache/exports']]);
});

test('deletes nothing before the first export', async () => {
  exists.mockResolvedValue(false);

  await fileSharing.deleteSharedFiles();

  expect(unlink).not.toHaveBeenCalled();
});
