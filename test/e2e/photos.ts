import { expect } from './fixtures';

export async function choosePhotos(page, button, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles(files);
}

/** Waits until the browser has really decoded these images, at these widths. */
export const expectDrawn = (images, widths) =>
  expect.poll(() => images.evaluateAll((all) => all.map((image) => image.naturalWidth))).toEqual(widths);

export const imagesOf = (page, alt) => page.locator(`img[alt^="${alt}"]:visible`);
