// A string is matched whole; pass a regular expression to match part of a name.

export const getButton = (scope, name) => scope.getByRole('button', { exact: true, name });

export const getField = (scope, name) => scope.getByRole('textbox', { exact: true, name });

export const clickButton = (scope, name) => getButton(scope, name).click();
