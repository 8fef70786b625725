import { PHOTO_SIZES } from '@grief/shared/photo-sizes';
import type { ChosenPhoto, PhotoAbilities } from '../abilities/photos';
import { pickFiles, type PickOptions } from './pick-files';
import { toJpeg } from './pictures';

function chosen(file: File): ChosenPhoto {
  return {
    jpeg: async () => new Uint8Array(await (await toJpeg(file, PHOTO_SIZES.full.pixels)).arrayBuffer()),
  };
}

const pick = async (options: PickOptions): Promise<ChosenPhoto[]> => (await pickFiles(options)).map(chosen);

export const photoAbilities: PhotoAbilities = {
  choosePhotos: (most) => pick({ accept: 'image/*,.heic,.heif', multiple: most > 1 }),
  takePhoto: matchMedia('(pointer: coarse)').matches
    ? () => pick({ accept: 'image/*', capture: 'environment' })
    : null,
  pictureUri(bytes, type) {
    const uri = URL.createObjectURL(new Blob([bytes], { type }));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  upload: ({ url, headers, bytes, onProgress, signal }) =>
    new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded }) => onProgress(loaded / bytes.length);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('The upload was cut off'));
      signal.addEventListener('abort', () => request.abort());
      request.send(new Blob([bytes]));
    }),
};
