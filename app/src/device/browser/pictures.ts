/** By content, because photos that have been emailed or copied about often carry the wrong name. */
async function isHeic(picture: Blob): Promise<boolean> {
  return /^ftyp(hei[cxms]|hev[cx]|m[is]f1)$/.test(await picture.slice(4, 12).text());
}

async function decode(picture: Blob): Promise<ImageBitmap> {
  if (!(await isHeic(picture))) return createImageBitmap(picture);
  const { heicTo } = await import('heic-to/csp');
  return heicTo({ blob: picture, type: 'bitmap' });
}

/** Any picture that the browser can read, or a HEIC, as an upright JPEG. */
export async function toJpeg(picture: Blob, longestSide: number): Promise<Blob> {
  const bitmap = await decode(picture);
  const scale = Math.min(1, longestSide / Math.max(bitmap.width, bitmap.height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(bitmap.width), scaled(bitmap.height));
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // What is transparent would otherwise turn black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
