import { createFakeAppState } from './app-state';
import { createFakeCallServices } from './call';
import { createFakeDocumentServices } from './documents';
import { createFakeNetwork } from './network';
import { createFakeNotificationServices } from './notifications';
import { createFakePushServices } from './push';
import { createFakeSecurityServices } from './security';

const FAKE_FACTORIES = {
  appState: createFakeAppState,
  network: createFakeNetwork,
  call: createFakeCallServices,
  documents: createFakeDocumentServices,
  notifications: createFakeNotificationServices,
  push: createFakePushServices,
  security: createFakeSecurityServices,
};

/**
 * Adds a phone's fakes to `baseServices`. A factory takes the services so far and `deviceState`, a plain object of
 * strings that outlives a restart of the app. It returns `{ services, actions, describeState? }` and any test controls.
 */
export function createFakeDevice(baseServices, deviceState) {
  const fakes = {};
  let services = baseServices;

  for (const [name, createFake] of Object.entries(FAKE_FACTORIES)) {
    fakes[name] = createFake(services, deviceState);
    services = { ...services, ...fakes[name].services };
  }
  return { fakes, services };
}
