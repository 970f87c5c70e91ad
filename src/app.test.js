import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, findText, pressControl, renderSignedInApp, unrefTimers } from '../dev/testing/render-app';
import { setUpFakeServer } from '../dev/testing/set-up-fake-server';

const server = setUpFakeServer();

unrefTimers();

async function openWeightForm() {
  const patient = server.addUser();

  server.addAssignment(patient);
  await renderSignedInApp(server, patient);
  await pressControl('button', /^Add/);
  await fillField(/^Weight/, '72,4');
  return patient;
}

test('a reading saved twice in quick succession is stored once', async () => {
  const patient = await openWeightForm();
  const saveButton = screen.getByRole('button', { name: 'Save reading' });

  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await findText('Sent');

  expect(server.listReadings(patient)).toMatchObject([{ value1: 72.4 }]);
});

test('leaving a form with unsaved input asks first', async () => {
  await openWeightForm();

  await pressControl('button', 'Back');

  expect(await findText('Leave without saving?')).toBeOnTheScreen();
});

test('a clinician who signs in on a tablet starts at the worklist', async () => {
  await renderSignedInApp(server, server.addUser({ role: 'clinician' }));

  expect(screen.getByRole('heading', { name: 'Worklist' })).toBeOnTheScreen();
});
