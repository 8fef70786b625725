import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { VaultAbilities } from '../abilities/vault';
import { secrets } from './secrets';
import { PdfViewer, PictureViewer, previews } from './viewers';

/** Where expo-document-picker copies what is chosen. */
const picked = new Directory(Paths.cache, 'DocumentPicker');

function erase(folder: Directory): void {
  if (folder.exists) folder.delete();
}

// Whatever is in these now is in the clear, and was left by a crash.
[picked, previews].forEach(erase);

export const vaultAbilities: VaultAbilities = {
  keyStore: secrets,
  async chooseFiles(take) {
    try {
      const { assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'], multiple: true });
      await take(
        (assets ?? []).map(({ name, size, uri }) => ({ name, size, read: () => new File(uri).bytes() })),
      );
    } finally {
      erase(picked);
    }
  },
  loadViewer: async (type) =>
    type === 'pdf' ? { Pages: PdfViewer, scrollsItself: true } : { Pages: PictureViewer },
};
