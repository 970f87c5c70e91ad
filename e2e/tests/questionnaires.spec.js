import { assignQuestionnaire, buildQuestion, getAssignment } from '../../server/test/support/questionnaires.js';
import { callFake, expect, getVisibleText, test } from '../support/fixtures.js';
import { clickButton } from '../support/locators.js';
import { chooseOption, fillField, startQuestionnaire } from '../support/questionnaires.js';

const REQUIRED_MESSAGE = 'Answer this question before you submit';

async function openAssignedQuestionnaire({ openPhone, server }, questions, phoneOptions) {
  const group = await server.createCareGroup();
  const assignment = await assignQuestionnaire(group, { questions: questions.map(buildQuestion) });
  const phone = await openPhone(group.patient, phoneOptions);

  await startQuestionnaire(phone, assignment);
  return { ...group, assignment, phone };
}

test('acceptance check 6: required answers, Submit scrolls to a blank one and then accepts 0', async ({
  openPhone,
  server,
}) => {
  const questions = [
    { text: 'Think about the whole of the last week. '.repeat(20) },
    { kind: 'text', required: false },
  ];
  const { assignment, patient, phone } = await openAssignedQuestionnaire({ openPhone, server }, questions);

  await clickButton(phone, 'Continue');
  await clickButton(phone, 'Continue');
  await clickButton(phone, 'Submit');

  await expect(getVisibleText(phone, 'Question 1 of 2')).not.toBeInViewport();
  await expect(getVisibleText(phone, REQUIRED_MESSAGE)).toBeInViewport();
  expect((await getAssignment(patient, assignment)).status).toBe('pending');

  await chooseOption(phone, '0');
  await clickButton(phone, 'Continue');
  await clickButton(phone, 'Submit');

  await expect(phone.getByRole('group', { name: 'Score 0 out of 10' })).toBeVisible();
});

test('acceptance check 7: scored questionnaire, a double tap submits once, shows 13 and locks', async ({
  openPhone,
  openTablet,
  server,
}) => {
  const { clinician, phone } = await openAssignedQuestionnaire({ openPhone, server }, [{ weight: 1 }, { weight: 2 }]);
  const tablet = await openTablet(clinician);
  const submitUrls = [];

  phone.on('request', (request) => request.url().endsWith('/submit') && submitUrls.push(request.url()));
  for (const answer of ['3', '5']) {
    await chooseOption(phone, answer);
    await clickButton(phone, 'Continue');
  }
  await phone.getByRole('button', { disabled: false, name: 'Submit' }).evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(phone.getByRole('group', { name: 'Score 13 out of 30' })).toBeVisible();
  await expect(getVisibleText(phone, 'Locked')).toBeVisible();
  await expect(phone.getByRole('button', { name: /out of 10|Submit/ })).toHaveCount(0);
  expect(submitUrls).toHaveLength(1);

  await tablet.getByRole('button', { name: /^Read.*Weekly check-in/ }).click();
  await expect(getVisibleText(tablet, '5 out of 10')).toBeVisible();
  await clickButton(tablet, 'Mark as read');
  await expect(getVisibleText(phone, 'Seen by your care team')).toBeVisible();
  await clickButton(tablet, 'Back');
  await expect(tablet.getByRole('heading', { name: 'Worklist' })).toBeVisible();
  await expect(tablet.getByRole('button', { name: /^Read.*Weekly check-in/ })).toHaveCount(0);

  await clickButton(phone, 'Done');
  await expect(getVisibleText(phone, 'Score 13')).toBeVisible();
});

test('a double tap on the last Continue does not submit', async ({ openPhone, server }) => {
  const { phone } = await openAssignedQuestionnaire({ openPhone, server }, [{ required: false }], {
    prepare: (page) => page.clock.install(),
  });
  const submitButton = phone.getByRole('button', { name: 'Submit' });

  await phone.getByRole('radio', { exact: true, name: '4' }).click();
  await phone.clock.pauseAt(await phone.evaluate(() => Date.now() + 10_000));
  await phone.getByRole('button', { exact: true, name: 'Continue' }).dblclick();
  await expect(submitButton).toBeDisabled();

  await phone.clock.resume();
  await expect(submitButton).toBeEnabled();
  await expect(getVisibleText(phone, 'Check your answers')).toBeVisible();
});

test('a number is blocked by its own maximum only', async ({ openPhone, server }) => {
  const questions = [{ kind: 'number', max: 5 }, { required: false }, { kind: 'number', max: 100 }];
  const { phone } = await openAssignedQuestionnaire({ openPhone, server }, questions);

  await phone.getByRole('textbox').fill('7');
  await clickButton(phone, 'Continue');
  await expect(getVisibleText(phone, 'Enter 5 or less')).toBeVisible();

  await phone.getByRole('textbox').fill('4,5');
  await clickButton(phone, 'Continue');
  await clickButton(phone, 'Continue');
  await phone.getByRole('textbox').fill('50');
  await clickButton(phone, 'Continue');
  await clickButton(phone, 'Submit');

  await expect(phone.getByRole('group', { name: /Score 54.5/ })).toBeVisible();
});

test('an offline draft survives backgrounding and a restart, and Submit needs a connection', async ({
  openPhone,
  server,
}) => {
  const { assignment, patient, phone } = await openAssignedQuestionnaire({ openPhone, server }, [{}, { kind: 'text' }]);

  await callFake(phone, 'network', 'setOffline', true);
  await chooseOption(phone, '4');
  await clickButton(phone, 'Continue');
  await phone.getByRole('textbox').pressSequentially('Sore at night');
  await callFake(phone, 'appState', 'setState', 'background');
  await phone.reload();
  await startQuestionnaire(phone, assignment, 'Continue');
  await expect(phone.getByRole('textbox')).toHaveValue('Sore at night');

  await clickButton(phone, 'Continue');
  await clickButton(phone, 'Submit');
  await expect(phone.getByRole('dialog', { name: 'Connection needed' })).toBeVisible();

  await callFake(phone, 'network', 'setOffline', false);
  await expect.poll(() => getAssignment(patient, assignment)).toMatchObject({ enteredOffline: true, status: 'draft' });
});

test('leaving keeps the draft, and a second questionnaire starts empty on page 1', async ({ openPhone, server }) => {
  const questions = [{}, { kind: 'text' }];
  const { assignment, phone, ...group } = await openAssignedQuestionnaire({ openPhone, server }, questions);

  await assignQuestionnaire(group, { questionnaire: { id: assignment.questionnaireId } });
  await chooseOption(phone, '4');
  await clickButton(phone, 'Continue');
  await phone.getByRole('textbox').pressSequentially('Half a sen');
  await clickButton(phone, 'Back');
  await clickButton(phone, `Start ${assignment.title}`);

  await expect(getVisibleText(phone, 'Question 1 of 2')).toBeVisible();
  await expect(phone.getByRole('radio', { checked: true })).toHaveCount(0);

  await clickButton(phone, 'Back');
  await clickButton(phone, `Continue ${assignment.title}`);
  await expect(phone.getByRole('textbox')).toHaveValue('Half a sen');
});

test('a clinician writes, previews and assigns a questionnaire from an empty library', async ({
  openPhone,
  openTablet,
  server,
}) => {
  const { clinician, patient } = await server.createCareGroup();
  const tablet = await openTablet(clinician, { path: `/patients/${patient.id}?tab=questionnaires` });
  const getQuestion = (number) => tablet.getByRole('group', { exact: true, name: `Question ${number}` });

  await clickButton(tablet, 'Assign questionnaire');
  await clickButton(tablet, 'New questionnaire');
  await fillField(tablet, 'Title', 'Sleep check');
  await tablet.getByRole('checkbox', { name: /Work out a score/ }).click();
  await fillField(getQuestion(1), 'Question', 'Did you sleep?');
  await clickButton(tablet, 'Add option');
  await fillField(tablet, 'Option 1', 'Yes');
  await fillField(tablet, 'Option 3', 'No');
  await fillField(tablet, 'Value of option 3', '4');
  await clickButton(tablet, 'Remove option 2');
  await clickButton(tablet, 'Add question');
  await fillField(getQuestion(2), 'Question', 'How tired are you?');
  await getQuestion(2).getByRole('radio', { name: '0–10 scale' }).click();
  await fillField(getQuestion(2), 'Weight', '0,5');
  await clickButton(tablet, 'Move question 2 up');
  await clickButton(tablet, 'Duplicate question 2');
  await clickButton(tablet, 'Remove question 2');
  await clickButton(tablet, 'Remove');

  await clickButton(tablet, 'Preview');
  await chooseOption(tablet, '7');
  await tablet.getByRole('radio', { name: /^No/ }).click();
  await expect(tablet.getByRole('group', { name: 'Score 7.5 out of 9' })).toBeVisible();
  await clickButton(tablet, 'Close');
  await clickButton(tablet, 'Save questionnaire');
  await tablet.getByRole('radio', { name: /Sleep check/ }).click();
  await clickButton(tablet, 'Assign');
  await expect(getVisibleText(tablet, 'Waiting for answers')).toBeVisible();

  const phone = await openPhone(patient);

  await phone.getByRole('button', { name: /Sleep check/ }).click();
  await expect(phone.getByRole('heading', { name: 'How tired are you?' })).toBeVisible();

  await clickButton(tablet, 'Withdraw Sleep check');
  await clickButton(tablet, 'Withdraw');
  await expect(getVisibleText(phone, 'This questionnaire is no longer needed')).toBeVisible();
});
