import { fileURLToPath } from 'node:url';
import { LAMP } from '@grief/app/src/features/sign-in/lamp-paths';
import { PALETTES, type Palette } from '@grief/app/src/ui/tokens';
import sharp from 'sharp';

const FOLDER = new URL('../app/', import.meta.url);
const { light, dark } = PALETTES;

function lamp({ ink, shade, bulb, base }: Record<'ink' | 'shade' | 'bulb' | 'base', string>): string {
  return `<path d="${LAMP.bulb}" fill="${bulb}"/>
    <g stroke="${ink}" stroke-width="4" stroke-linecap="round" stroke-linejoin="round">
      <path d="${LAMP.shade}" fill="${shade}"/><path d="${LAMP.stemAndCord}"/><path d="${LAMP.base}" fill="${base}"/>
    </g>
    <circle cx="146" cy="129" r="4" fill="${ink}"/>`;
}

const disc = (radius: number, fill: string, opacity = 1, y = 126): string =>
  `<circle cx="120" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;

const lit =
  disc(100, dark.memory, 0.14, 112) +
  disc(72, dark.memory, 0.2, 104) +
  lamp({ ink: light.memorySoft, shade: light.memorySoft, bulb: dark.memory, base: dark.primary });
const onGreen = disc(200, light.primary) + lit;
const silhouette = lamp({ ink: '#fff', shade: '#fff', bulb: '#fff', base: '#fff' });
const splash = (colors: Palette): string =>
  disc(108, colors.memorySoft) +
  lamp({ ink: colors.primary, shade: colors.surface, bulb: dark.memory, base: colors.primarySoft });

/** `span` is how much of the drawing's plane the square shows. Android masks all but the middle two thirds. */
const PICTURES: [name: string, drawing: string, span: number, pixels: number][] = [
  ['assets/icon', onGreen, 244, 1024],
  ['assets/adaptive-icon', lit, 350, 1024],
  ['assets/monochrome-icon', silhouette, 330, 1024],
  ['assets/notification-icon', silhouette, 168, 96],
  ['assets/splash-light', splash(light), 220, 1024],
  ['assets/splash-dark', splash(dark), 220, 1024],
  ['assets/favicon', onGreen, 180, 48],
  ['public/icon-192', onGreen, 260, 192],
  ['public/icon-512', onGreen, 260, 512],
];

for (const [name, drawing, span, pixels] of PICTURES) {
  const box = [120 - span / 2, 126 - span / 2, span, span].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${box}">${drawing}</svg>`;
  // The App Store refuses an icon with an alpha channel.
  await sharp(Buffer.from(svg))
    .flatten(drawing === onGreen)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`${name}.png`, FOLDER)));
}
