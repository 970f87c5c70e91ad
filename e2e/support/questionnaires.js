export function clickButton(scope, name) {
  return scope.getByRole('button', { exact: true, name }).click();
}

export async function openQuestionnaires(phone) {
  await phone.getByRole('tab', { name: 'More' }).click();
  await phone.getByRole('button', { name: /^Questionnaires/ }).click();
}
