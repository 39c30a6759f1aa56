const FOCUSABLE_SELECTOR = 'a[href], button, input, textarea, [tabindex]';
/** FlashList places each row with these inline styles. */
const ROW_SELECTOR = '[style*="position: absolute"][style*="top:"]';

function listTabStops(): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR)].filter(
    element =>
      element.tabIndex >= 0 &&
      element.checkVisibility() &&
      !element.matches(':disabled, [inert] *'),
  );
}

/** Orders the rows of one list from top to bottom, and keeps the DOM order of everything else. */
function sortByVisualOrder(tabStops: readonly HTMLElement[]): HTMLElement[] {
  return tabStops
    .map((element, index) => ({ element, index, row: element.closest<HTMLElement>(ROW_SELECTOR) }))
    .sort((first, second) =>
      first.row && second.row && first.row.parentElement === second.row.parentElement
        ? first.row.offsetTop - second.row.offsetTop
        : first.index - second.index,
    )
    .map(({ element }) => element);
}

function handleKeyDown(event: KeyboardEvent): void {
  if (event.key !== 'Tab' || !(event.target instanceof HTMLElement)) {
    return;
  }
  const domOrder = listTabStops();
  const visualOrder = sortByVisualOrder(domOrder);
  if (event.shiftKey) {
    domOrder.reverse();
    visualOrder.reverse();
  }
  const domIndex = domOrder.indexOf(event.target);
  const nextStop = visualOrder[visualOrder.indexOf(event.target) + 1];
  if (domIndex < 0 || nextStop === domOrder[domIndex + 1]) {
    return;
  }
  if (nextStop === undefined) {
    // From the last stop in the DOM, the browser's default action leaves the page.
    domOrder.at(-1)?.focus({ preventScroll: true });
  } else {
    event.preventDefault();
    nextStop.focus();
  }
}

/** FlashList recycles its rows, so after a search or a scroll Tab would visit them out of order. */
export function installVisualTabOrder(): void {
  // TextInput stops the propagation of key events, so this listens in the capture phase.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
}
