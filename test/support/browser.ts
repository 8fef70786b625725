import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { runExpo } from '../../dev/expo';
import { ownAddress } from './clients';

export const WEB_DIR = join(import.meta.dirname, '../../dev/dist');

function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const places = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? places.find((place) => existsSync(place));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its executable.');
  return found;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    // No name but localhost resolves, so a test can never reach the network.
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    // An emulated GPU, and two hidden pages for each window's address bar, would cost more than the app does.
    '--disable-gpu',
    '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess,PaintHolding',
  ],
};

export const PHONE = { width: 390, height: 844 };
export const LAPTOP = { width: 1280, height: 800 };
const contextOptions = {
  viewport: PHONE,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  serviceWorkers: 'block',
};

/** Builds the dev entry's web app: the real app, with stand-ins handed in. */
export async function buildWebApp() {
  const env = { EXPO_PUBLIC_SERVER_URL: undefined, NODE_OPTIONS: '' };
  const [code] = await once(runExpo(['export', '--platform', 'web'], env, 'ignore'), 'exit');
  if (code !== 0) throw new Error('The web app did not build');
}

/** Signs in through the screens, starting from Welcome. */
export async function signInThroughScreens(page, server, email) {
  await page.getByRole('link', { name: 'Email me a code' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send the code' }).click();
  const field = page.getByRole('textbox', { name: 'Code' });
  await field.waitFor();
  await field.fill(server.codeFor(email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await field.waitFor({ state: 'detached' });
}

/** A new device's browser, signed in as `user` unless that is null. */
export async function newDevice(browser, server, user, options = {}) {
  const storageState = { cookies: [], origins: [] };
  if (user) {
    const { refreshToken, api } = await server.signIn(user.email);
    const session = JSON.stringify({ profile: await api.profile.get() });
    storageState.cookies.push({
      name: 'refresh',
      value: refreshToken,
      domain: 'localhost',
      path: '/api/auth',
      httpOnly: true,
    });
    storageState.origins.push({
      origin: server.url,
      localStorage: [{ name: 'preference:session', value: session }],
    });
  }
  return browser.newContext({
    ...contextOptions,
    baseURL: server.url,
    extraHTTPHeaders: ownAddress(),
    storageState,
    ...options,
  });
}
