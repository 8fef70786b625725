import { Asset } from 'expo-asset';
import type { Typography } from '../../ui/theme';
import { FONTS } from '../../ui/tokens';
import { FONT_FILES } from '../font-files';

const SERIF = 'Georgia, serif';
const SANS = 'system-ui, sans-serif';

export const typography: Typography = {
  families: {
    serif: `${FONTS.serif}, ${SERIF}`,
    serifItalic: `${FONTS.serifItalic}, ${SERIF}`,
    serifBold: `${FONTS.serifBold}, ${SERIF}`,
    sans: `${FONTS.sans}, ${SANS}`,
    sansBold: `${FONTS.sansBold}, ${SANS}`,
  },
  // react-native-web sets sizes in pixels, which the browser's own text size would not change.
  scale: () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
};

export function fontSource(name: keyof typeof FONT_FILES): string {
  return `url("${Asset.fromModule(FONT_FILES[name]).uri}")`;
}

/** Waits for nothing: the browser fetches each face when some text needs it, and shows its own meanwhile. */
export async function loadFonts(): Promise<void> {
  for (const name of Object.values(FONTS))
    document.fonts.add(new FontFace(name, fontSource(name), { display: 'swap' }));
}
