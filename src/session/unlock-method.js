/** The offline way to unlock that a lock state allows: biometrics, passcode or null. */
export function getDeviceUnlockMethod({ biometrics, capabilities, isDeviceTrusted }) {
  if (!isDeviceTrusted) {
    return null;
  }
  if (biometrics === 'enabled' && capabilities.biometryType) {
    return 'biometrics';
  }
  return capabilities.canPromptPasscode ? 'passcode' : null;
}
