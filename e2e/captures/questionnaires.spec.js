import { assignQuestionnaire, buildQuestion } from '../../server/test/support/questionnaires.js';
import { captureScreen, failRequests, stallRequests, test } from '../support/capture.js';
import { callFake, getVisibleText } from '../support/fixtures.js';
import { clickButton } from '../support/locators.js';
import { openQuestionnaires } from '../support/questionnaires.js';

const ASSIGNMENTS_URL = /questionnaire-assignments/;
const LIBRARY_URL = /\/v1\/questionnaires/;

const capture = (page, name) => captureScreen(page, `questionnaires/${name}`);

test('answering', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.patients.margaret);

  await openQuestionnaires(phone);
  await getVisibleText(phone, 'Completed').waitFor();
  await capture(phone, 'list');
  await clickButton(phone, 'Start Two-week check-in');
  await phone.getByRole('radio', { name: 'Well on some nights' }).click();
  await capture(phone, 'single-choice');
  await clickButton(phone, 'Continue');
  await phone.getByRole('checkbox', { name: 'Stairs' }).click();
  await capture(phone, 'multi-choice');
  await clickButton(phone, 'Continue');
  await phone.getByRole('radio', { exact: true, name: '3' }).click();
  await capture(phone, 'scale');
  await clickButton(phone, 'Continue');
  await clickButton(phone, 'Continue');
  await phone.getByRole('textbox').fill('15');
  await capture(phone, 'number');
  await clickButton(phone, 'Continue');
  await phone.getByRole('textbox').fill('My knee is stiff first thing in the morning.');
  await capture(phone, 'text');
  await clickButton(phone, 'Continue');
  await capture(phone, 'review');
  await clickButton(phone, 'Submit');
  await capture(phone, 'required');
  await phone.getByRole('radio', { exact: true, name: '1' }).click();
  await clickButton(phone, 'Continue');
  await callFake(phone, 'network', 'setOffline', true);
  await clickButton(phone, 'Submit');
  await capture(phone, 'submit-offline');
  await callFake(phone, 'network', 'setOffline', false);
  await clickButton(phone, 'Retry');
  await getVisibleText(phone, 'Sent to your care team').waitFor();
  await capture(phone, 'submitted');
});

test('list states', async ({ openPhone, server }) => {
  const group = await server.createCareGroup();
  const phone = await openPhone(group.patient, { prepare: (page) => stallRequests(page, ASSIGNMENTS_URL) });

  await openQuestionnaires(phone);
  await capture(phone, 'list-loading');
  await failRequests(phone, ASSIGNMENTS_URL);
  await phone.reload();
  await openQuestionnaires(phone);
  await capture(phone, 'list-error');
  await phone.unroute(ASSIGNMENTS_URL);
  await clickButton(phone, 'Retry');
  await callFake(phone, 'appState', 'setState', 'active');
  await getVisibleText(phone, 'No questionnaires').waitFor();
  await capture(phone, 'list-empty');

  const title = 'Breathlessness, tiredness and everyday activities in the month after leaving hospital';
  const questions = [buildQuestion({ text: `${title}: how much have these affected you? `.repeat(4) })];

  for (const dayCount of [3, 10]) {
    await assignQuestionnaire(group, { dueAt: new Date(Date.now() - dayCount * 86_400_000), questions, title });
  }
  await getVisibleText(phone, 'Expired').waitFor();
  await capture(phone, 'list-long');
  await clickButton(phone, `Start ${title}`);
  await clickButton(phone, 'Continue');
  await clickButton(phone, 'Submit');
  await capture(phone, 'question-long');
});

test('record', async ({ openTablet, sample: { clinicians, patients } }) => {
  const tablet = await openTablet(clinicians.amara, { path: `/patients/${patients.noah.id}?tab=questionnaires` });

  await getVisibleText(tablet, 'No questionnaires assigned').waitFor();
  await capture(tablet, 'record-empty');
  await tablet.goto(`/patients/${patients.margaret.id}?tab=questionnaires`);
  await clickButton(tablet, 'Assign questionnaire');
  await tablet.getByRole('radio', { name: /Pain and mobility/ }).click();
  await capture(tablet, 'assign');
  await clickButton(tablet, 'Assign');
  await getVisibleText(tablet, 'Waiting for answers').waitFor();
  await capture(tablet, 'record');
  await tablet.goto(`/patients/${patients.grace.id}?tab=questionnaires`);
  await tablet.getByRole('button', { name: /Unread/ }).click();
  await tablet.getByRole('button', { name: 'Mark as read' }).waitFor();
  await capture(tablet, 'answers');
});

test('library', async ({ openTablet, sample }) => {
  const tablet = await openTablet(sample.clinicians.amara, { path: '/library?tab=questionnaires' });

  await getVisibleText(tablet, 'Pain and mobility').waitFor();
  await capture(tablet, 'library');
  await clickButton(tablet, 'Preview Pain and mobility');
  await tablet.getByRole('radio', { exact: true, name: '4' }).click();
  await capture(tablet, 'preview');
  await clickButton(tablet, 'Back');
  await clickButton(tablet, 'Edit Two-week check-in');
  await getVisibleText(tablet, 'Question 6').waitFor();
  await capture(tablet, 'editor');
  await tablet.getByRole('button', { name: /How long can you walk/ }).click();
  await tablet.getByRole('button', { name: 'Add question' }).scrollIntoViewIfNeeded();
  await capture(tablet, 'editor-number');
  await clickButton(tablet, 'Preview');
  await tablet.getByRole('radio', { name: /Badly/ }).click();
  await capture(tablet, 'editor-preview');
  await tablet.goto('/library/questionnaire-editor');
  await tablet.getByRole('checkbox', { name: /Work out a score/ }).click();
  await clickButton(tablet, 'Save questionnaire');
  await capture(tablet, 'editor-errors');
});

test('library states', async ({ openTablet, server }) => {
  const { clinician, patient } = await server.createCareGroup();
  const tablet = await openTablet(clinician, { path: `/patients/${patient.id}/assign-questionnaire` });

  await getVisibleText(tablet, 'No questionnaires in the library').waitFor();
  await capture(tablet, 'assign-empty');
  await stallRequests(tablet, LIBRARY_URL);
  await tablet.goto('/library?tab=questionnaires');
  await tablet.getByRole('button', { name: 'New questionnaire' }).waitFor();
  await capture(tablet, 'library-loading');
  await failRequests(tablet, LIBRARY_URL);
  await tablet.reload();
  await getVisibleText(tablet, 'We could not load this').waitFor();
  await capture(tablet, 'library-error');
});
