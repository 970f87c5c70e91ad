import { expect } from '@playwright/test';

/** Runs in the page. Text in a horizontal scroller or with a line limit is meant to be cut, so it is skipped. */
function listClippedTexts() {
  const isClipped = (element) => {
    const range = document.createRange();

    range.selectNodeContents(element);

    const { left, right } = range.getBoundingClientRect();

    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(ancestor);
      const bounds = ancestor.getBoundingClientRect();

      if (overflowX === 'auto' || textOverflow === 'ellipsis') {
        return false;
      }
      if (overflowX !== 'visible' && (left < bounds.left - 1 || right > bounds.right + 1)) {
        return true;
      }
    }
    return false;
  };

  return [...document.querySelectorAll('#root [dir="auto"]')]
    .filter((element) => element.textContent.trim() && element.checkVisibility({ visibilityProperty: true }))
    .filter(isClipped)
    .map((element) => element.textContent.slice(0, 60));
}

export async function expectNoClippedText(page, description) {
  expect.soft(await page.evaluate(listClippedTexts), `clipped text in ${description}`).toEqual([]);
}
