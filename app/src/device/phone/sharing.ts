import { newId } from '@grief/shared/ids';
import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { OutgoingFile } from '../abilities/accounts';
import type { Sharing } from '../types';

const outgoing = new Directory(Paths.cache, 'outgoing');

function clearOutgoing(): void {
  if (outgoing.exists) outgoing.delete();
}
clearOutgoing();

export function startFile(name: string, mimeType: string): OutgoingFile {
  // A folder each, so that clearing up after one file never takes a later one of the same name.
  const folder = new Directory(outgoing, newId());
  const file = new File(folder, name.replace(/[/\\]/g, '-'));
  file.create({ intermediates: true });
  const discard = (): void => void (folder.exists && folder.delete());
  return {
    write: (bytes) => file.write(bytes, { append: true }),
    // Android's sheet closes before the other app has read the file, so the copy stays a little longer.
    save: () => shareAsync(file.uri, { mimeType }).finally(() => setTimeout(discard, 120_000)),
    discard,
  };
}

export const sharing: Sharing = {
  copy: async (text) => void (await setStringAsync(text)),
  share: async (message) => void (await Share.share({ message })),
  async saveFile(name, mimeType, bytes) {
    const file = startFile(name, mimeType);
    file.write(bytes);
    await file.save();
  },
  async print(html) {
    await printAsync({ html }).catch((error: { code?: string }) => {
      // How iOS reports that the dialog was closed.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};
