const SCROLLING_KEYS = ['ArrowUp', 'ArrowDown', 'PageUp', 'PageDown', 'Home', 'End', ' '];
const PRESSING_KEYS = ['Enter', ' '];

interface Place {
  control: HTMLElement;
  /** A range outlives the control, and goes on marking where it stood. */
  mark: Range;
}

/** Where the focus last was on each screen and in each dialog. */
const places = new WeakMap<Element, Place>();

/** Whether a mouse or a finger was used last, and not a keyboard or a screen reader. */
let pointing = false;

function canHoldFocus(element: Element | null): boolean {
  return element instanceof HTMLElement && element.offsetParent !== null && !element.closest(':disabled');
}

function shownScreen(): HTMLElement | undefined {
  return [...document.querySelectorAll('main')].find(canHoldFocus);
}

function focus(element: HTMLElement | undefined): void {
  // Plain words take focus only once they have the attribute.
  if (element?.tabIndex === -1) element.setAttribute('tabindex', '-1');
  element?.focus({ preventScroll: true });
}

/** The title is inside what scrolls, and the keys scroll only what holds the focus. */
function focusTitle(screen: HTMLElement | undefined): void {
  focus(screen?.querySelector('h1') ?? screen);
}

/** The first words or control after the mark, or else the last before it. */
function nearest(layer: Element, mark: Range): HTMLElement | undefined {
  const texts = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  let found: HTMLElement | undefined;
  while (texts.nextNode()) {
    const words = texts.currentNode.parentElement;
    if (!words || !canHoldFocus(words) || words.closest('[aria-hidden="true"], [contenteditable], textarea'))
      continue;
    found = words.closest<HTMLElement>('a, button, [aria-checked], [aria-selected]') ?? words;
    if (mark.comparePoint(words, 0) >= 0) break;
  }
  return found;
}

/** Puts lost focus back where it was, or as near as can be. */
function recover(): void {
  if (canHoldFocus(document.activeElement)) return;
  const dialog = [...document.querySelectorAll('[aria-modal]')].at(-1);
  const screen = shownScreen();
  const layer = dialog ?? screen;
  const place = layer && places.get(layer);

  // After a tap, focus in a text field would bring up a phone's keyboard.
  if (place && canHoldFocus(place.control) && (!pointing || place.control.matches('a, button'))) {
    place.control.focus({ preventScroll: true });
  } else if (place && !pointing) {
    focus(nearest(layer, place.mark) ?? screen);
    layer.querySelector(':focus-visible')?.scrollIntoView({ block: 'nearest' });
  } else if (!dialog) {
    focusTitle(screen);
  }
}

/** Focus that has gone with the last screen moves to the new one's title, or on the way back to where it was. */
export function onScreenChange(): void {
  requestAnimationFrame(recover);
}

export function watchFocus(): () => void {
  let focused: Element | null = null;

  function remember({ target: control }: FocusEvent): void {
    if (!(control instanceof HTMLElement)) return;
    focused = control;
    const layer = control.closest('main, [aria-modal]');
    if (!layer) return;
    const mark = places.get(layer)?.mark ?? new Range();
    mark.selectNodeContents(control);
    mark.collapse(true);
    places.set(layer, { control, mark });
  }

  function onKeyDown(event: KeyboardEvent): void {
    pointing = false;
    focused = document.activeElement;
    // Nothing has focus on a page that has just loaded.
    if (focused === document.body && SCROLLING_KEYS.includes(event.key)) focusTitle(shownScreen());
    // A key held down on one "Remove" must not go on to press the next.
    if (event.repeat && PRESSING_KEYS.includes(event.key) && focused?.matches('button'))
      event.preventDefault();
  }

  // A screen reader's press can arrive as a pointer's, but one without pressure or size.
  function onPointerDown({ pressure, width }: PointerEvent): void {
    pointing = pressure > 0 || width > 1;
  }

  // No event reliably says that the focused control has gone. The frame's wait lets a screen place the focus itself.
  const changes = new MutationObserver(() => {
    if (!focused || (focused.isConnected && !focused.matches(':disabled'))) return;
    focused = null;
    if (!pointing) requestAnimationFrame(recover);
  });
  changes.observe(document.body, { subtree: true, childList: true, attributeFilter: ['disabled'] });

  const watching = new AbortController();
  const options = { capture: true, signal: watching.signal };
  addEventListener('focusin', remember, options);
  addEventListener('keydown', onKeyDown, options);
  addEventListener('pointerdown', onPointerDown, options);
  return () => {
    changes.disconnect();
    watching.abort();
  };
}
