import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type PhotoSize } from '@grief/shared/contract/files';
import { PHOTO_SIZES } from '@grief/shared/photo-sizes';
import { oneAtATime } from '@grief/shared/in-turn';
import { ORPCError } from '@orpc/server';
import { fileTypeFromFile } from 'file-type';
import sharp, { type Sharp } from 'sharp';

/** Devices send 4 megapixels at most. A few kilobytes can claim to be thousands. */
const MAX_MEGAPIXELS = 25;

const FORMATS: Record<PhotoSize, (picture: Sharp) => Sharp> = {
  full: (picture) => picture.jpeg({ quality: 86, progressive: true }),
  thumbnail: (picture) => picture.webp({ quality: 70, effort: 3 }),
  small: (picture) => picture.jpeg({ quality: 70, mozjpeg: true }),
};

// No photo is read twice, and decoding one at a time keeps memory flat however many arrive.
sharp.cache(false);
const inTurn = oneAtATime();

function unreadable(): never {
  throw new ORPCError('BAD_REQUEST', {
    message: 'That file could not be read as a photo. Please choose a JPEG or PNG.',
  });
}

function fitted(picture: Sharp, size: PhotoSize): Sharp {
  const { pixels } = PHOTO_SIZES[size];
  return picture.resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true });
}

/** Writes each size into `folder`, upright. Only pixels carry over, so no place, time or camera does. */
export async function encodePhoto(
  source: string,
  mime: string,
  folder: string,
): Promise<{ size: number; width: number; height: number }> {
  // Left to itself, sharp would also draw an SVG.
  if ((await fileTypeFromFile(source).catch(unreadable))?.mime !== mime) unreadable();
  const claimed = await sharp(source, { limitInputPixels: false }).metadata().catch(unreadable);
  if (claimed.width * claimed.height > MAX_MEGAPIXELS * 1e6) {
    throw new ORPCError('BAD_REQUEST', {
      message: `That photo is too large. Please choose one under ${MAX_MEGAPIXELS} megapixels.`,
    });
  }

  return inTurn(async () => {
    const { data, info } = await fitted(sharp(source, { autoOrient: true, failOn: 'error' }), 'full')
      .flatten({ background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true })
      .catch(unreadable);
    const { width, height, channels } = info;
    let size = 0;
    for (const name of Object.keys(FORMATS) as PhotoSize[]) {
      const bytes = await FORMATS[name](
        fitted(sharp(data, { raw: { width, height, channels } }), name),
      ).toBuffer();
      await writeFile(join(folder, name), bytes);
      size += bytes.length;
    }
    return { size, width, height };
  });
}
