export const PALETTES = {
  light: {
    canvas: '#F7F2EA',
    surface: '#FFFCF7',
    sunken: '#EEE6D9',
    text: '#2B2622',
    textSoft: '#514840',
    line: '#DDD2C2',
    outline: '#7D7265',
    primary: '#2D5044',
    onPrimary: '#FFFCF7',
    primarySoft: '#E0EADF',
    memory: '#6A4212',
    memorySoft: '#F6E8CF',
    help: '#264A6B',
    onHelp: '#FFFCF7',
    helpSoft: '#E2EBF3',
    danger: '#842A1F',
    dangerSoft: '#F9E6E0',
  },
  dark: {
    canvas: '#191613',
    surface: '#24201C',
    sunken: '#2D2823',
    text: '#E4DACB',
    textSoft: '#C4B8A7',
    line: '#3A342D',
    outline: '#8A7F71',
    primary: '#A3C2AE',
    onPrimary: '#14201A',
    primarySoft: '#1F2C25',
    memory: '#DDB97F',
    memorySoft: '#31271A',
    help: '#A9C3D9',
    onHelp: '#131E28',
    helpSoft: '#1E2933',
    danger: '#EDAC9F',
    dangerSoft: '#38211D',
  },
};
export type Palette = typeof PALETTES.light;
export type Color = keyof Palette;

/** The colours that have a soft background to go with them. */
export type Tone = 'primary' | 'memory' | 'help' | 'danger';

export const FONTS = {
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifBold: 'Literata_600SemiBold',
  sans: 'AtkinsonHyperlegibleNext_400Regular',
  sansBold: 'AtkinsonHyperlegibleNext_600SemiBold',
} as const;
export type Font = keyof typeof FONTS;

/** People's names are always set in a serif style: the sans has no Vietnamese, Greek or Cyrillic. */
export const TYPE = {
  display: { font: 'serifBold', size: 34, line: 42 },
  title: { font: 'serifBold', size: 28, line: 36 },
  heading: { font: 'serifBold', size: 22, line: 30 },
  name: { font: 'serifBold', size: 19, line: 28 },
  reading: { font: 'serif', size: 20, line: 32 },
  quote: { font: 'serifItalic', size: 20, line: 32 },
  excerpt: { font: 'serif', size: 18, line: 28 },
  body: { font: 'sans', size: 18, line: 28 },
  label: { font: 'sansBold', size: 18, line: 24 },
  small: { font: 'sans', size: 16, line: 24 },
} as const;
export type TypeStyle = keyof typeof TYPE;

export type Space = 0 | 4 | 8 | 12 | 16 | 20 | 24 | 32 | 48;
export const PAGE_MARGIN = 20;
export const COLUMN = { reading: 640, wide: 1040 };
export const RADIUS = { control: 12, card: 20, round: 999 };
/** Least heights. Nothing has a fixed one, so that large text fits. */
export const TARGET = { least: 48, main: 56, tile: 88 };
