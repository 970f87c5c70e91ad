import { t } from '../i18n';
import { useAction } from './use-action';
import { useFeedback } from './use-feedback';
import { useLockState } from './use-lock-state';
import { useRuntime } from './use-runtime';

/** `name` is what the phone calls its biometrics. Enabling them checks the fingerprint or face first. */
export function useBiometricSetting() {
  const { appLock, services } = useRuntime();
  const { showToast } = useFeedback();
  const { biometrics, capabilities } = useLockState();
  const name = t(`settings.biometrics.names.${capabilities.biometryType ?? 'generic'}`);
  const isAvailable = capabilities.biometryType !== null;

  const [setIsEnabled] = useAction(async (shouldEnable) => {
    const prompt = { cancelLabel: t('common.cancel'), title: t('settings.biometrics.enablePrompt') };
    const isEnabled = shouldEnable && (await services.deviceAuthentication.checkBiometrics(prompt));

    appLock.setBiometrics(isEnabled ? 'enabled' : 'disabled');
    if (shouldEnable) {
      showToast(t(isEnabled ? 'settings.biometrics.enabled' : 'settings.biometrics.notEnabled', { name }));
    }
  });

  return {
    isAvailable,
    isEnabled: isAvailable && biometrics === 'enabled',
    isUnanswered: biometrics === 'unanswered',
    name,
    setIsEnabled,
  };
}
