import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconCircle, Notice, Row, Stack, Text } from '..';
import { useAction } from '../../hooks/use-action';
import { useIsForeground } from '../../hooks/use-is-foreground';
import { useLayout } from '../../hooks/use-layout';
import { useLockState } from '../../hooks/use-lock-state';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { getDeviceUnlockMethod } from '../../session/unlock-method';
import { spacing } from '../../theme';
import { BrandedScreen } from '../auth/branded-screen';
import { SignOutButton } from '../settings/sign-out-button';
import { PasswordUnlockForm } from './password-unlock-form';

const BIOMETRY_ICONS = { face: 'face-recognition', generic: 'fingerprint', touch: 'fingerprint' };

/** Biometrics prompt by themselves, once, as soon as the app is in the foreground. */
function useDeviceUnlock(method) {
  const { appLock, services } = useRuntime();
  const isForeground = useIsForeground();
  const hasPromptedRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [unlockWithDevice] = useAction(async () => {
    const prompt = { cancelLabel: t('common.cancel'), method, title: t('settings.lock.prompt') };
    const result = await services.deviceAuthentication.authenticate(prompt);

    setHasFailed(result === 'failed');
    if (result === 'passed') {
      appLock.unlock();
    }
  });
  const startPrompt = useEffectEvent(unlockWithDevice);

  useEffect(() => {
    if (isForeground && method === 'biometrics' && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      startPrompt();
    }
  }, [isForeground, method]);

  return { clearFailure: () => setHasFailed(false), hasFailed, unlockWithDevice };
}

function describeDeviceButton(method, biometryType) {
  if (method === 'passcode') {
    return { icon: 'dialpad', label: t('settings.lock.usePasscode') };
  }
  return {
    icon: BIOMETRY_ICONS[biometryType],
    label: t('settings.biometrics.unlockWith', { name: t(`settings.biometrics.names.${biometryType}`) }),
  };
}

export function UnlockPanel({ onOpenHelp }) {
  const { hasLargeText } = useLayout();
  const lockState = useLockState();
  const method = getDeviceUnlockMethod(lockState);
  const { clearFailure, hasFailed, unlockWithDevice } = useDeviceUnlock(method);
  const [hasChosenPassword, setHasChosenPassword] = useState(false);
  const usesPassword = hasChosenPassword || !method;

  function choosePassword() {
    clearFailure();
    setHasChosenPassword(true);
  }

  return (
    <BrandedScreen>
      <Row gap="md" style={styles.heading}>
        {hasLargeText ? null : <IconCircle icon="lock-outline" />}
        <Stack fill>
          <Text aria-live="polite" headingLevel={2} variant="heading">
            {t('settings.lock.title')}
          </Text>
          <Text variant="detail">{t('settings.lock.message')}</Text>
        </Stack>
      </Row>
      {usesPassword ? <PasswordUnlockForm autoFocus={hasChosenPassword} /> : null}
      {hasFailed ? <Notice isAlert message={t('settings.lock.failed')} tone="error" /> : null}
      {method ? (
        <Button
          variant={usesPassword ? 'secondary' : 'primary'}
          onPress={unlockWithDevice}
          {...describeDeviceButton(method, lockState.capabilities.biometryType)}
        />
      ) : null}
      {usesPassword ? null : (
        <Button label={t('settings.lock.usePassword')} variant="secondary" onPress={choosePassword} />
      )}
      <Row wrap justify="space-between" style={styles.links}>
        <Button icon="help-circle-outline" label={t('common.help')} variant="link" onPress={onOpenHelp} />
        <SignOutButton variant="link" />
      </Row>
    </BrandedScreen>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: spacing.md }, links: { columnGap: spacing.xl } });
