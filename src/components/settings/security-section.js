import { useNavigation } from '@react-navigation/native';

import { CardList, ListRow, SectionHeading, SwitchRow, Text } from '..';
import { useBiometricSetting } from '../../hooks/use-biometric-setting';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';

function BiometricSwitch() {
  const { isAvailable, isEnabled, name, setIsEnabled } = useBiometricSetting();

  return (
    <SwitchRow
      disabled={!isAvailable}
      icon="fingerprint"
      subtitle={isAvailable ? undefined : t('settings.biometrics.notEnrolled')}
      title={t('settings.biometrics.unlockWith', { name })}
      value={isEnabled}
      onValueChange={setIsEnabled}
    />
  );
}

export function SecuritySection() {
  const navigation = useNavigation();
  const { appLock } = useRuntime();

  return (
    <>
      <SectionHeading title={t('settings.sections.security')} />
      <CardList>
        {appLock ? <BiometricSwitch /> : null}
        <ListRow
          icon="key-outline"
          title={t('settings.password.change')}
          onPress={() => navigation.navigate(ROUTES.changePassword)}
        />
      </CardList>
      <Text variant="detail">{t(appLock ? 'settings.lock.hint' : 'settings.idle.hint')}</Text>
    </>
  );
}
