import { createRoot } from 'react-dom/client';

import { App } from '../../src/app';
import { createWebServices } from '../../src/services/web';
import { createDevicePersistence } from '../../src/session/device-persistence';
import { createFakeDevice } from '../fakes/device';
import { DevicePanel } from './device-panel';
import { createLocalStorage } from './local-storage';
import '../../web/page';
import './preview.css';

const { fakes, services } = createFakeDevice(
  {
    ...createWebServices(),
    persistence: createDevicePersistence({
      keyValueStorage: createLocalStorage('storage:'),
      secureStorage: createLocalStorage('keychain:'),
    }),
    hasDeepLinks: false,
  },
  localStorage,
);

// End-to-end tests operate the fakes through this.
window.device = fakes;

createRoot(document.getElementById('root')).render(<App services={services} />);
createRoot(document.getElementById('panel')).render(<DevicePanel fakes={Object.values(fakes)} />);
