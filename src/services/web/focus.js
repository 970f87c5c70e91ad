function listAncestors(element) {
  return element ? [element, ...listAncestors(element.parentElement)] : [];
}

/** Returns a function that moves a lost keyboard focus back to where it is now, or to the nearest remaining ancestor. */
export function captureFocus() {
  const elements = listAncestors(document.activeElement);

  return function restoreFocus() {
    if (document.activeElement !== document.body) {
      return;
    }

    const element = elements.find((candidate) => getComputedStyle(candidate).visibility === 'visible');

    if (element.tabIndex < 0) {
      element.tabIndex = -1;
    }
    element.focus({ preventScroll: true });
  };
}
