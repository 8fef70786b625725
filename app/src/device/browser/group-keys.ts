// The keys of radio groups and tabs, from the WAI-ARIA Authoring Practices. They go by roles in the page and not by
// props, because on Android a `tabIndex` of -1 would put an option out of a keyboard's reach.

const GROUP = '[role="radiogroup"], [role="tablist"]';
const CHOSEN = '[aria-checked="true"], [aria-selected="true"]';

function optionsIn(group: Element): HTMLElement[] {
  return [...group.querySelectorAll<HTMLElement>('[role="radio"], [role="tab"]')];
}

function leaveOneTabStop(group: Element): void {
  const options = optionsIn(group);
  const stop =
    options.find((option) => option === document.activeElement) ?? group.querySelector(CHOSEN) ?? options[0];
  for (const option of options) option.tabIndex = option === stop ? 0 : -1;
}

function destination(group: Element, key: string): HTMLElement | undefined {
  const options = optionsIn(group);
  const at = options.findIndex((option) => option === document.activeElement);
  const places: Partial<Record<string, number>> = {
    ArrowLeft: at - 1,
    ArrowRight: at + 1,
    ...(group.matches('[role="tablist"]') ? { Home: 0, End: -1 } : { ArrowUp: at - 1, ArrowDown: at + 1 }),
  };
  const place = places[key];
  return place === undefined ? undefined : options.at(place % options.length);
}

function onKeyDown(event: KeyboardEvent): void {
  // The browser looks for the next stop only after this has run.
  if (event.key === 'Tab') document.querySelectorAll(GROUP).forEach(leaveOneTabStop);

  const group = document.activeElement?.closest(GROUP);
  const option = group && destination(group, event.key);
  if (!option || event.altKey || event.ctrlKey || event.metaKey) return;
  event.preventDefault();
  option.focus();
  if (!group.hasAttribute('data-weighty') && !option.matches(CHOSEN)) option.click();
}

export function watchGroupKeys(): () => void {
  addEventListener('keydown', onKeyDown, { capture: true });
  return () => removeEventListener('keydown', onKeyDown, { capture: true });
}
