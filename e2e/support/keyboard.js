const MAX_TAB_COUNT = 100;

export async function pressTabUntilFocused(locator) {
  await locator.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await locator.evaluate((element) => element === document.activeElement)) {
      return;
    }
    await locator.page().keyboard.press('Tab');
  }
  throw new Error(`${locator} was not focused after ${MAX_TAB_COUNT} presses of Tab`);
}

/** `scope` is a page or a locator. */
export async function activateButton(scope, name) {
  const button = scope.getByRole('button', { name });

  await pressTabUntilFocused(button);
  await button.page().keyboard.press('Enter');
}

export async function typeInto(field, text) {
  await pressTabUntilFocused(field);
  await field.page().keyboard.type(text);
}
