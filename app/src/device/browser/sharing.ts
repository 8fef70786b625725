import { FONTS } from '../../ui/tokens';
import type { OutgoingFile } from '../abilities/accounts';
import type { Sharing } from '../types';
import { fontSource } from './typography';

async function share(text: string): Promise<void> {
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}

async function print(page: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: page, title: 'Page to print' });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  const view = frame.contentWindow as Window;
  const faces = [
    new FontFace('Literata', fontSource(FONTS.serif)),
    new FontFace('Literata', fontSource(FONTS.serifItalic), { style: 'italic' }),
    new FontFace('Literata', fontSource(FONTS.serifBold), { weight: '600' }),
  ];
  await Promise.allSettled(faces.map(async (face) => view.document.fonts.add(await face.load())));
  view.onafterprint = () => frame.remove();
  view.print();
}

/** Each piece becomes a Blob at once, which the browser holds outside the page and moves to disk as it must. */
export function startFile(name: string, type: string): OutgoingFile {
  const pieces: Blob[] = [];
  return {
    write: (bytes) => void pieces.push(new Blob([bytes])),
    async save() {
      const href = URL.createObjectURL(new Blob(pieces.splice(0), { type }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), 60_000);
    },
    discard: () => void pieces.splice(0),
  };
}

export const sharing: Sharing = {
  copy: (text) => navigator.clipboard.writeText(text),
  share: 'share' in navigator ? share : null,
  async saveFile(name, type, bytes) {
    const file = startFile(name, type);
    file.write(bytes);
    await file.save();
  },
  print,
};
