const HIDDEN_SELECTOR = '[aria-hidden="true"]';

function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return activeElement === body || Boolean(activeElement?.closest(HIDDEN_SELECTOR));
}

/** For a hidden caret, the browser searches the whole page for another position at each change. */
function removeSelectionIn(screen: HTMLElement): void {
  const selection = document.getSelection();
  if (selection && screen.contains(selection.anchorNode)) {
    selection.removeAllRanges();
  }
}

/**
 * A covered screen is hidden, and loses its keyboard focus. This gives the focus back when the
 * screen is uncovered, so that Tab continues from the control that opened an editor.
 */
export function installFocusRestoration(): void {
  const focusByScreen = new WeakMap<Element, HTMLElement>();
  let recentlyFocusedElements: HTMLElement[] = [];

  document.addEventListener('focusin', ({ target }) => {
    // The editor's first field can take the focus before the observer runs, so two are kept.
    recentlyFocusedElements =
      target instanceof HTMLElement && target.matches(':focus-visible')
        ? [target, ...recentlyFocusedElements.slice(0, 1)]
        : [];
  });

  function handleHiddenChange(screen: HTMLElement): void {
    if (screen.matches(HIDDEN_SELECTOR)) {
      const element = recentlyFocusedElements.find(candidate => candidate.closest(HIDDEN_SELECTOR));
      if (element && screen.contains(element)) {
        focusByScreen.set(screen, element);
      }
      removeSelectionIn(screen);
      return;
    }
    if (isFocusLost()) {
      focusByScreen.get(screen)?.focus({ preventScroll: true });
    }
    focusByScreen.delete(screen);
  }

  new MutationObserver(mutations => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) {
        handleHiddenChange(target);
      }
    }
  }).observe(document.body, { attributeFilter: ['aria-hidden'], subtree: true });
}
