import 'react-native-get-random-values';
import { DevSettings, TurboModuleRegistry } from 'react-native';

import { registerApp } from '../src/register-app';
import { createNativeServices } from '../src/services/native';
import { createFakePushServices } from './fakes/push';

const API_PORT = 3000;

// The dev server runs on the machine that serves the bundle.
const metroUrl = TurboModuleRegistry.getEnforcing('SourceCode').getConstants().scriptURL;
const [, metroHost] = metroUrl.match(/^https?:\/\/([^:/]+)/);
const services = createNativeServices({ apiBaseUrl: `http://${metroHost}:${API_PORT}` });
const push = createFakePushServices(services);

Object.entries(push.actions).forEach(([label, action]) => DevSettings.addMenuItem(label, action));
registerApp({ ...services, ...push.services });
