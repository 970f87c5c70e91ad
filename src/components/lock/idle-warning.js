import { useEffect, useSyncExternalStore } from 'react';

import { Button, Dialog, Text } from '..';
import { useIsInCall } from '../../hooks/use-is-in-call';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';

function WarningDialog() {
  const { idleMonitor, session } = useRuntime();
  const isInCall = useIsInCall();
  const secondsLeft = useSyncExternalStore(idleMonitor.secondsLeft.subscribe, idleMonitor.secondsLeft.getValue);
  const actions = (
    <>
      <Button label={t('settings.signOut.label')} variant="text" onPress={session.signOut} />
      <Button label={t('settings.signOut.stay')} onPress={idleMonitor.extendLogin} />
    </>
  );

  useEffect(() => (isInCall ? idleMonitor.pause() : undefined), [idleMonitor, isInCall]);

  return secondsLeft === null ? null : (
    <Dialog actions={actions} title={t('settings.idle.title')} onDismiss={idleMonitor.extendLogin}>
      <Text color="textSecondary">{t('settings.idle.message')}</Text>
      <Text role="timer" variant="strong">
        {t('settings.idle.countdown', { count: secondsLeft })}
      </Text>
    </Dialog>
  );
}

export function IdleWarning() {
  return useRuntime().idleMonitor ? <WarningDialog /> : null;
}
