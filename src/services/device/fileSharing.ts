import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { FileSharing } from '../types';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
const PAIRED_OR_LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** A length limit can split a surrogate pair, and `writeFile` throws on the remaining half. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(PAIRED_OR_LONE_SURROGATE, match => (match.length === 2 ? match : '\uFFFD'));
}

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
  await writeFile(filePath, replaceLoneSurrogates(content), 'utf8');
  await Share.open({ url: `file://${filePath}`, type: 'text/csv', failOnCancel: false });
}

export const fileSharing: FileSharing = { shareCsvFile, deleteSharedFiles };
