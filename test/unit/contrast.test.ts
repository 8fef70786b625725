import { describe, expect, test } from 'vitest';
import { PALETTES } from '../../app/src/ui/tokens';

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const GROUNDS = ['canvas', 'surface', 'sunken', 'primarySoft', 'memorySoft', 'helpSoft', 'dangerSoft'];
const TEXT_PAIRS = [
  ...['text', 'textSoft'].flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ...['primary', 'memory', 'help', 'danger'].flatMap((ink) =>
    ['canvas', 'surface', `${ink}Soft`].map((ground) => [ink, ground]),
  ),
  ['onPrimary', 'primary'],
  ['onHelp', 'help'],
];

describe.each(Object.entries(PALETTES))('%s', (_scheme, colors) => {
  test('every text pairing reaches 7:1', () => {
    expect(TEXT_PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 7)).toEqual([]);
  });

  test('the edges of controls reach 3:1', () => {
    expect(GROUNDS.filter((ground) => contrast(colors.outline, colors[ground]) < 3)).toEqual([]);
  });
});
