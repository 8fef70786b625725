import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { LAPTOP, newDevice, PHONE, WEB_DIR } from '../support/browser';
import { spawnServer } from '../support/server';

export { expect };

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await spawnServer({ WEB_DIR, TZ: 'Asia/Tokyo' });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** `open(user, path, options)` gives a page on a new device, signed in as `user` unless that is null. */
  open: async ({ browser, server }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (user, path = '/', options = {}) => {
      const context = await newDevice(browser, server, user, options);
      contexts.push(context);
      context.on('weberror', (event) => errors.push(event.error().stack));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
});

async function redrawn() {
  await document.fonts.ready;
  await new Promise((drawn) => setTimeout(() => requestAnimationFrame(drawn), 60));
}

/** Whatever sticks out of the window sideways. */
function overflowing() {
  return [...document.querySelectorAll('a, button, input, textarea, h1, h2, h3, [dir], [tabindex="0"]')]
    .filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"], [data-sonner-toaster]'),
    )
    .filter(
      (element) =>
        element.getBoundingClientRect().right > innerWidth + 1 || element.getBoundingClientRect().left < -1,
    )
    .map((element) => element.textContent.slice(0, 60) || element.outerHTML.slice(0, 120));
}

/** Whatever looks as if it can be pressed, but cannot be reached with Tab, or with arrows from its group's one Tab stop. */
function outOfKeyboardReach() {
  // Groups settle their Tab stops as the key goes down. This one moves nothing.
  dispatchEvent(new KeyboardEvent('keydown', { key: 'Tab' }));
  function isReachedByArrows(element) {
    const option = element.closest(
      '[role="radiogroup"] [role="radio"][tabindex], [role="tablist"] [role="tab"][tabindex]',
    );
    const stops = option?.closest('[role="radiogroup"], [role="tablist"]').querySelectorAll('[tabindex="0"]');
    return stops?.length === 1 && stops[0].checkVisibility();
  }
  return [...document.querySelectorAll('#root *, [role="dialog"] *')]
    .filter((element) => element.checkVisibility() && getComputedStyle(element).cursor === 'pointer')
    .filter(
      (element) =>
        !element.closest(
          '[aria-hidden="true"], [aria-disabled="true"], [tabindex="0"], :is(a[href], button, input, summary):not([tabindex="-1"])',
        ),
    )
    .filter((element) => !isReachedByArrows(element))
    .map((element) => element.outerHTML.slice(0, 120));
}

/**
 * Checks the screen as it stands: WCAG 2.2 AA in light and dark, every control within the keyboard's reach, and
 * nothing off the side at 320 by 568 with 200% text. With SCREENSHOTS set to a folder, it also saves pictures.
 */
export async function checkScreen(page, name) {
  const viewport = page.viewportSize();
  async function show(look, size, colorScheme, textSize = '') {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.evaluate((fontSize) => void (document.documentElement.style.fontSize = fontSize), textSize);
    await page.setViewportSize(size);
    await page.evaluate(redrawn);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.${look}.png`) });
  }
  async function expectAccessible(runOnly) {
    if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(`${AXE};0`);
    const violations = await page.evaluate(async (options) => (await window.axe.run(options)).violations, {
      runOnly,
      resultTypes: ['violations'],
      iframes: false,
    });
    expect(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`),
      name,
    ).toEqual([]);
  }

  const tall = { ...PHONE, height: 1400 };
  await show('light', tall, 'light');
  await expectAccessible(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']);
  expect(await page.evaluate(outOfKeyboardReach), `${name} by keyboard`).toEqual([]);
  await show('dark', PHONE, 'dark');
  await expectAccessible(['color-contrast']);
  if (process.env.SCREENSHOTS) await show('laptop', LAPTOP, 'light');
  await show('large-text', { width: 320, height: 568 }, 'light', '200%');
  await expect.poll(() => page.evaluate(overflowing), `${name} at 200% text`).toEqual([]);

  await page.emulateMedia({ colorScheme: null, reducedMotion: null });
  await page.evaluate(() => void (document.documentElement.style.fontSize = ''));
  await page.setViewportSize(viewport);
  await page.evaluate(redrawn);
}
