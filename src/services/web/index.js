import { DEFAULT_ROOT_FONT_SIZE } from '../../theme/scalable-text';
import { appState } from '../app-state';
import { plainKeyboard } from '../plain-keyboard';
import { createBrowserPersistence } from './browser-persistence';
import { createCallServices } from './call';
import { DateTimeInput } from './date-time-input';
import { createDocumentServices } from './documents';
import { captureFocus } from './focus';
import { network } from './network';
import { printText } from './print-text';
import { createSecurityServices } from './security';
import { enableUnloadWarning } from './unload-warning';
import { VideoPlayer } from './video-player';

function getFontScale() {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/** The clinician view has no reminders or push, so it has no notification services. */
export function createWebServices() {
  return {
    apiBaseUrl: window.location.origin,
    appState,
    captureFocus,
    DateTimeInput,
    enableUnloadWarning,
    getFontScale,
    keyboard: plainKeyboard,
    network,
    persistence: createBrowserPersistence(),
    printText,
    VideoPlayer,
    ...createCallServices(),
    ...createDocumentServices(),
    ...createSecurityServices(),
  };
}
