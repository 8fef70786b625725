import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { PHOTO_SIZES } from '../photo-sizes';
import { Id } from '../text';

const MIB = 1024 * 1024;

/** How much one account may have uploaded, so that nobody can fill the volume for everyone else. */
export const ALLOWANCE_GIB = 5;

export type PhotoSize = keyof typeof PHOTO_SIZES;
export const PhotoSize = z.enum(Object.keys(PHOTO_SIZES) as PhotoSize[]);

const photo = {
  id: Id,
  mime: z.enum(['image/jpeg', 'image/png'], 'Please choose a JPEG or PNG photo.'),
  size: z
    .int()
    .min(1, 'That photo is empty.')
    .max(15 * MIB, 'That photo is too large. Please choose one under 15 MB.'),
};

/** A file that a device would like to send. The device picks the id, so sending it twice is harmless. */
export const FileOffer = z.discriminatedUnion('purpose', [
  z.object({ ...photo, purpose: z.literal('portrait'), spaceId: z.null().default(null) }),
  z.object({ ...photo, purpose: z.literal('photo'), spaceId: Id }),
  z.object({
    id: Id,
    purpose: z.literal('vault'),
    spaceId: z.null().default(null),
    mime: z.literal('application/octet-stream'),
    size: z
      .int()
      .min(1, 'That file is empty.')
      // Encryption adds a little.
      .max(25 * MIB + 1024, 'That file is too large. The vault takes files of up to 25 MB.'),
  }),
]);
export type FileOffer = z.infer<typeof FileOffer>;

export const UPLOAD_TOKEN_HEADER = 'x-upload-token';

/** The bytes travel outside the contract: `PUT /api/files` with the token, and `GET /api/photos/ID/SIZE`. */
export const files = {
  offer: oc
    .meta(openapi({ method: 'POST', path: '/files/tokens' }))
    .input(FileOffer)
    // There is no token when this file has already arrived.
    .output(z.object({ token: z.string().nullable() })),
};
