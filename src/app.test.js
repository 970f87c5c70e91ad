import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createFakePhone } from '../dev/testing/fake-phone';
import { setUpFakeServer } from '../dev/testing/set-up-fake-server';
import { App } from './app';
import { MINUTE_MS } from './domain/dates';

const mockRenderScreens = jest.fn();

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('./navigation/root-navigator', () => {
  const { Text } = require('react-native');

  return { RootNavigator: () => <Text>{mockRenderScreens()}</Text> };
});

const server = setUpFakeServer();
let phone;

/** Signs in without screens, and then starts the app `offsetMs` after the time that the lock recorded. */
async function renderSignedInApp({ offsetMs = 0 } = {}) {
  phone = createFakePhone(server);
  await phone.launch();
  await phone.signIn(server.addUser());
  await phone.runtime.services.persistence.storage.setItem(
    'lock',
    JSON.stringify({ isLocked: false, lastActiveAt: Date.now() - offsetMs }),
  );
  phone.kill();
  await render(<App services={phone.createServices()} />);
}

beforeEach(() => mockRenderScreens.mockReset().mockReturnValue('172/95'));
afterEach(() => {
  phone.kill();
  jest.restoreAllMocks();
});

test('a locked app keeps its screens mounted and hides them from screen readers', async () => {
  await renderSignedInApp({ offsetMs: 5 * MINUTE_MS });
  await screen.findByText('Nearwell is locked');

  expect(screen.queryByText('172/95')).toBeNull();
  expect(screen.getByText('172/95', { includeHiddenElements: true })).not.toBeVisible();
});

test('the inactive state covers the screens', async () => {
  await renderSignedInApp();
  await screen.findByText('172/95');
  await act(() => phone.fakes.appState.setState('inactive'));

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});

test("Android's back button closes Help and then leaves the locked app", async () => {
  const exitSpy = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

  jest.replaceProperty(Platform, 'OS', 'android');
  await renderSignedInApp({ offsetMs: 5 * MINUTE_MS });
  await fireEvent.press(await screen.findByRole('button', { name: 'Help' }));

  await fireEvent(screen.getByTestId('lock-modal'), 'requestClose');
  expect(exitSpy).not.toHaveBeenCalled();
  await fireEvent(screen.getByTestId('lock-modal'), 'requestClose');
  expect(exitSpy).toHaveBeenCalledTimes(1);
});

test('a rendering error is reported, and the app reopens still signed in', async () => {
  const error = new TypeError('points is undefined');

  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockRenderScreens.mockImplementation(() => {
    throw error;
  });
  await renderSignedInApp();

  const restartButton = await screen.findByRole('button', { name: 'Reopen Nearwell' });

  mockRenderScreens.mockReturnValue('172/95');
  await fireEvent.press(restartButton);

  expect(phone.fakes.security.listReportedErrors()).toEqual([error]);
  expect(screen.getByText('172/95')).toBeVisible();
});
