const DEFAULT_SETTINGS = { biometryType: null, hasPasscode: true, promptResult: 'passed' };

/** Closing or reloading the preview stands for quitting the app, which first sends it to the background. */
function includePageExit(appState) {
  return {
    ...appState,
    subscribe(listener) {
      const handlePageHide = () => listener('background');
      const unsubscribe = appState.subscribe(listener);

      globalThis.addEventListener?.('pagehide', handlePageHide);
      return () => {
        globalThis.removeEventListener?.('pagehide', handlePageHide);
        unsubscribe();
      };
    },
  };
}

/** A phone with a passcode and no enrolled biometrics. The app sees a changed setting at its next foreground. */
export function createFakeSecurityServices({ appState }, deviceState) {
  const prompts = [];
  const reportedErrors = [];

  const readSettings = () => ({ ...DEFAULT_SETTINGS, ...JSON.parse(deviceState.security ?? '{}') });

  function updateSettings(changes) {
    deviceState.security = JSON.stringify({ ...readSettings(), ...changes });
  }

  function answerPrompt(method) {
    prompts.push(method);
    return readSettings().promptResult;
  }

  const deviceAuthentication = {
    authenticate: async ({ method }) => answerPrompt(method),
    checkBiometrics: async () => answerPrompt('check') === 'passed',
    async getCapabilities() {
      const { biometryType, hasPasscode } = readSettings();

      return { biometryType, canPromptPasscode: hasPasscode, hasPasscode };
    },
  };

  return {
    actions: {
      'Enrol biometrics': () => updateSettings({ biometryType: 'face' }),
      'Pass biometrics': () => updateSettings({ promptResult: 'passed' }),
      'Fail biometrics': () => updateSettings({ promptResult: 'failed' }),
    },
    describeState() {
      const { biometryType, promptResult } = readSettings();

      return [`Biometrics: ${biometryType ? 'enrolled' : 'not enrolled'}`, `Unlock prompts: ${promptResult}`];
    },
    listPrompts: () => prompts,
    listReportedErrors: () => reportedErrors,
    services: {
      // A phone locks instead of signing out when idle.
      activity: undefined,
      appState: includePageExit(appState),
      crashReporter: { reportError: (error) => reportedErrors.push(error) },
      deviceAuthentication,
    },
    updateSettings,
  };
}
