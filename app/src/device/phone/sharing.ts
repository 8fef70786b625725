import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../types';

const outgoing = new Directory(Paths.cache, 'outgoing');

function clearOutgoing(): void {
  if (outgoing.exists) outgoing.delete();
}
clearOutgoing();

export const sharing: Sharing = {
  copy: async (text) => void (await setStringAsync(text)),
  share: async (message) => void (await Share.share({ message })),
  async saveFile(name, mimeType, bytes) {
    const file = new File(outgoing, name.replace(/[/\\]/g, '-'));
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    // Android's sheet closes before the other app has read the file, so the copy stays a little longer.
    await shareAsync(file.uri, { mimeType }).finally(() =>
      setTimeout(() => file.exists && file.delete(), 120_000),
    );
  },
  async print(html) {
    await printAsync({ html }).catch((error: { code?: string }) => {
      // How iOS reports that the dialog was closed.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};
