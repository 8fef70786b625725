import { PHOTO_SIZES } from '@grief/shared/photo-sizes';
import { newId } from '@grief/shared/ids';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { fromByteArray } from 'react-native-quick-base64';
import type { Bytes, ChosenPhoto, PhotoAbilities } from '../abilities/photos';

const sending = new Directory(Paths.cache, 'sending');

// Anything in these now was left when the app was closed in the middle of its work.
for (const name of [sending.name, 'ImagePicker', 'ImageManipulator']) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** The camera also photographs documents for the vault, so no copy is left in the app's cache. */
function removeCopy(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

async function toJpeg(uri: string): Promise<Bytes> {
  const { pixels } = PHOTO_SIZES.full;
  const picture = ImageManipulator.manipulate(uri);
  // Measured after loading, which is when it is turned upright.
  const upright = await picture.renderAsync();
  const { width, height } = upright;
  if (Math.max(width, height) > pixels)
    picture.resize(width > height ? { width: pixels } : { height: pixels });
  const resized = await picture.renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  [picture, upright, resized].forEach((native) => native.release());
  return new File(saved.uri).bytes().finally(() => [uri, saved.uri].forEach(removeCopy));
}

function chosen({ assets }: ImagePickerResult): ChosenPhoto[] {
  return (assets ?? []).map(({ uri }) => ({ jpeg: () => toJpeg(uri) }));
}

export const photoAbilities: PhotoAbilities = {
  // The system's own picker needs no permission.
  choosePhotos: (most) =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
    }).then(chosen),
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? chosen(await launchCameraAsync({ mediaTypes: 'images' })) : 'refused';
  },
  pictureUri: (bytes, mime) => ({
    uri: `data:${mime};base64,${fromByteArray(bytes)}`,
    release: () => undefined,
  }),
  async upload({ url, headers, bytes, onProgress, signal }) {
    // React Native's XMLHttpRequest would carry the bytes as base64. From a file they go as they are.
    const file = new File(sending, newId());
    file.create({ intermediates: true });
    try {
      file.write(bytes);
      return await file.upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent / bytes.length),
      });
    } finally {
      file.delete();
    }
  },
};
