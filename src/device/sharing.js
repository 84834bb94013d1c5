import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const A4_POINTS = { width: 595, height: 842 };

const getShareDirectory = () => new Directory(Paths.cache, 'shared');

function createShareFile(fileName) {
  const directory = getShareDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export async function sharePdf({ fileName, html }) {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS });
  const file = createShareFile(fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function shareCsv({ fileName, content }) {
  const file = createShareFile(fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export const shareText = (message) => Share.share({ message });

/** Runs at sign-out, not after each share: Android apps read the file after shareAsync resolves. */
export function deleteSharedFiles() {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}
