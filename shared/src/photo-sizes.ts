/** The forms in which every photo is kept. `pixels` bounds the longer side. */
export const PHOTO_SIZES = {
  full: { pixels: 2048, mime: 'image/jpeg' },
  thumbnail: { pixels: 720, mime: 'image/webp' },
  /** Also what link previews get, and some of those cannot read WebP. */
  small: { pixels: 400, mime: 'image/jpeg' },
} as const;

/** Names the space that a photo belongs to, so that a device can erase its copy when the user is no longer in it. */
export const PHOTO_SPACE_HEADER = 'x-space-id';
