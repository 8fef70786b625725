/** Most particular first: Edge also calls itself Chrome, and Chrome calls itself Safari. */
const BROWSERS = {
  Edge: /Edg/,
  'Samsung Internet': /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
/** CFNetwork and okhttp are what the phone app's requests carry. */
const SYSTEMS = {
  'an iPad': /iPad/,
  'an iPhone': /iPhone/,
  'an iPhone or iPad': /CFNetwork/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  'a Mac': /Macintosh/,
  'a Chromebook': /CrOS/,
  Linux: /Linux/,
};

/** Enough for someone to tell their own devices apart: "Safari on a Mac". */
export function deviceName(userAgent = ''): string {
  const [browser, system] = [BROWSERS, SYSTEMS].map(
    (names) => Object.entries(names).find(([, pattern]) => pattern.test(userAgent))?.[0],
  );
  return system ? `${browser ?? 'The app'} on ${system}` : (browser ?? 'An unknown device');
}
