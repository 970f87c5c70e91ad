import { Button, Dialog, Text } from '..';
import { useBiometricSetting } from '../../hooks/use-biometric-setting';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';

function OfferDialog() {
  const { isAvailable, isUnanswered, name, setIsEnabled } = useBiometricSetting();
  const decline = () => setIsEnabled(false);
  const actions = (
    <>
      <Button label={t('settings.biometrics.offerDecline')} variant="text" onPress={decline} />
      <Button label={t('settings.biometrics.offerAccept')} onPress={() => setIsEnabled(true)} />
    </>
  );

  return isAvailable && isUnanswered ? (
    <Dialog actions={actions} title={t('settings.biometrics.offerTitle', { name })} onDismiss={decline}>
      <Text color="textSecondary">{t('settings.biometrics.offerMessage')}</Text>
    </Dialog>
  ) : null;
}

/** Offers biometric unlock once per sign-in, on a phone that has biometrics enrolled. */
export function BiometricOffer() {
  return useRuntime().appLock ? <OfferDialog /> : null;
}
