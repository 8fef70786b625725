import type { VaultAbilities } from '../abilities/vault';
import { keyStore } from './key-store';
import { pickFiles } from './pick-files';

export const vaultAbilities: VaultAbilities = {
  keyStore,
  async chooseFiles(take) {
    const files = await pickFiles({ accept: '.pdf,.jpg,.jpeg,.png,.heic,.heif', multiple: true });
    await take(
      files.map((file) => ({
        name: file.name,
        size: file.size,
        read: async () => new Uint8Array(await file.arrayBuffer()),
      })),
    );
  },
  async loadViewer(type) {
    if (type === 'pdf') return { Pages: await (await import('./pdf-viewer')).loadPdfViewer() };
    return { Pages: (await import('./picture-viewer')).PictureViewer };
  },
};
