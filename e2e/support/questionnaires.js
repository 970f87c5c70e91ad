import { clickButton } from './locators.js';

export async function openQuestionnaires(phone) {
  await phone.getByRole('tab', { name: 'More' }).click();
  await phone.getByRole('button', { name: /^Questionnaires/ }).click();
}

export function chooseOption(scope, name) {
  return scope.getByRole('radio', { exact: true, name }).click();
}

export function fillField(scope, name, text) {
  return scope.getByRole('textbox', { exact: true, name }).fill(text);
}

export async function startQuestionnaire(phone, { title }, actionLabel = 'Start') {
  await openQuestionnaires(phone);
  await clickButton(phone, `${actionLabel} ${title}`);
}
