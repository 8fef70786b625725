import sharp from 'sharp';

export const shape = (fill: string, d: string): string => `<path fill="${fill}" d="${d}"/>`;

export const stroke = (color: string, width: number, d: string): string =>
  `<path fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" d="${d}"/>`;

export const blob = (fill: string, x: number, y: number, rx: number, ry = rx): string =>
  `<ellipse fill="${fill}" cx="${x}" cy="${y}" rx="${rx}" ry="${ry}"/>`;

export const block = (fill: string, x: number, y: number, width: number, height: number): string =>
  `<rect fill="${fill}" x="${x}" y="${y}" width="${width}" height="${height}" rx="1.5"/>`;

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Looks random, from 0 to 1, and is the same every time. */
export const jitter = (seed: number): number => Math.abs(Math.sin(seed * 127.1 + 3) * 43_758.5) % 1;

/** Leaves or flowers, scattered over an oval. */
export function dabs(
  colors: string[],
  [x, y, rx, ry]: [number, number, number, number],
  count: number,
  size: number,
): string {
  return times(count, (index) => {
    const [angle, reach] = [jitter(index + x) * 2 * Math.PI, Math.sqrt(jitter(index * 3 + y))];
    const radius = size * (0.6 + jitter(index * 7) * 0.6);
    const color = colors[index % colors.length] as string;
    return blob(
      color,
      x + Math.cos(angle) * reach * rx,
      y + Math.sin(angle) * reach * ry,
      radius,
      radius * 0.85,
    );
  });
}

export interface Scene {
  size: [width: number, height: number];
  sky: [top: string, horizon: string];
  layers: string[];
}

/** A JPEG of a scene, with the grain of a print. */
export function paint({ size: [across, down], sky: [top, horizon], layers }: Scene): Promise<Buffer> {
  const [width, height] = [across * 1.6, down * 1.6];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${across} ${down}">
    <linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="${top}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>${layers.join('')}</svg>`;
  const noise = { type: 'gaussian', mean: 128, sigma: 12 } as const;
  return sharp(Buffer.from(svg))
    .composite([
      {
        input: { create: { width: 256, height: 256, channels: 3, background: 'grey', noise } },
        tile: true,
        blend: 'soft-light',
      },
    ])
    .jpeg({ quality: 90 })
    .toBuffer();
}
