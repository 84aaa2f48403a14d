import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import { replaceUnpairedSurrogates } from '../../domain/text';
import type { FileSharing } from '../types';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

async function deleteSharedFiles(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}

/** Keeps the file afterwards, because the receiving app may read it after the sheet closes. */
async function shareCsvFile(fileName: string, content: string): Promise<void> {
  const filePath = `${EXPORT_DIRECTORY}/${fileName}`;
  await deleteSharedFiles();
  await mkdir(EXPORT_DIRECTORY);
  // writeFile throws on an unpaired surrogate.
  await writeFile(filePath, replaceUnpairedSurrogates(content), 'utf8');
  await Share.open({ url: `file://${filePath}`, type: 'text/csv', failOnCancel: false });
}

export const fileSharing: FileSharing = { shareCsvFile, deleteSharedFiles };
