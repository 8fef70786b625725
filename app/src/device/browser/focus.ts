const SCROLLING_KEYS = ['ArrowUp', 'ArrowDown', 'PageUp', 'PageDown', 'Home', 'End', ' '];

/** For each screen, the link or button that last had focus. A text field would bring up a phone's keyboard. */
const lastControls = new WeakMap<Element, HTMLElement>();

function isShown(element: Element | null | undefined): boolean {
  return element instanceof HTMLElement && element.offsetParent !== null;
}

function shownScreen(): HTMLElement | undefined {
  return [...document.querySelectorAll('main')].find(isShown);
}

/** The title is inside what scrolls, and the keys scroll only what holds the focus. */
function focusTitle(screen: HTMLElement | undefined): void {
  const title = screen?.querySelector('h1') ?? screen;
  title?.setAttribute('tabindex', '-1');
  title?.focus({ preventScroll: true });
}

/** Focus that has gone with the last screen moves to the new one's title, or on the way back to where it was. */
export function onScreenChange(): void {
  requestAnimationFrame(() => {
    if (isShown(document.activeElement)) return;
    const screen = shownScreen();
    const control = screen && lastControls.get(screen);
    if (isShown(control)) control?.focus({ preventScroll: true });
    else focusTitle(screen);
  });
}

export function watchFocus(): () => void {
  function remember({ target }: FocusEvent): void {
    if (!(target instanceof HTMLElement && target.matches('a, button'))) return;
    const screen = target.closest('main');
    if (screen) lastControls.set(screen, target);
  }

  // Nothing has focus on a page that has just loaded.
  function letScroll({ key, target }: KeyboardEvent): void {
    if (target === document.body && SCROLLING_KEYS.includes(key)) focusTitle(shownScreen());
  }

  const watching = new AbortController();
  addEventListener('focusin', remember, { signal: watching.signal });
  addEventListener('keydown', letScroll, { signal: watching.signal });
  return () => watching.abort();
}
