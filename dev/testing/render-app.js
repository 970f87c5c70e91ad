import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/app';
import { createFakePhone } from './fake-phone';

const WAIT_OPTIONS = { timeout: 20_000 };

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }, WAIT_OPTIONS));
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label, {}, WAIT_OPTIONS), text);
}

export function findText(text) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

export function findAllText(text) {
  return screen.findAllByText(text, {}, WAIT_OPTIONS);
}

/** Stops the calling file's timers, such as the query cache's 60 s expiry, from keeping the Jest process alive. */
export function unrefTimers() {
  const realSetTimeout = setTimeout;

  globalThis.setTimeout = (...parameters) => realSetTimeout(...parameters).unref();
}

/** Renders the whole app with React Native's own components, not the web port, and signs `user` in. */
export async function renderSignedInApp(server, user) {
  const phone = createFakePhone(server);

  // Real network responses update the app at any time, which act() cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await render(<App services={phone.createServices()} />);
  await fillField('Email', user.email);
  await fillField('Password', 'any-password-1');
  await pressControl('button', 'Sign in');
  await screen.findByLabelText('Main', {}, WAIT_OPTIONS);
  return phone;
}
