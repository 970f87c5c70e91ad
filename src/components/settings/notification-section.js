import { useState } from 'react';

import { Button, CardList, Notice, SectionHeading, SwitchRow, Text } from '..';
import { useAction } from '../../hooks/use-action';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { useUpdateCurrentUserMutation } from '../../store/api/user-api';

const SETTING_NAMES = ['notifiesLetters', 'notifiesAppointments', 'notifiesReminders'];

function NotificationSwitch({ name }) {
  const savedValue = useUser()[name];
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const [pendingValue, setPendingValue] = useState(null);
  const [saveValue] = useAction(async (value) => {
    setPendingValue(value);
    await updateCurrentUser({ [name]: value })
      .unwrap()
      .finally(() => setPendingValue(null));
  });

  return (
    <SwitchRow
      subtitle={t(`settings.notifications.${name}Hint`)}
      title={t(`settings.notifications.${name}`)}
      value={pendingValue ?? savedValue}
      onValueChange={saveValue}
    />
  );
}

function PermissionNotice() {
  const { notifiesLetters, notifiesReminders } = useUser();
  const { enableNotifications, hasPermission } = useNotificationPermission('updates');

  return hasPermission === false && (notifiesLetters || notifiesReminders) ? (
    <Notice icon="bell-off-outline" message={t('settings.notifications.blocked')}>
      <Button isCompact label={t('settings.notifications.allow')} variant="link" onPress={enableNotifications} />
    </Notice>
  ) : null;
}

export function NotificationSection() {
  return (
    <>
      <SectionHeading title={t('settings.sections.notifications')} />
      <PermissionNotice />
      <CardList>
        {SETTING_NAMES.map((name) => (
          <NotificationSwitch key={name} name={name} />
        ))}
      </CardList>
      <Text variant="detail">{t('settings.notifications.privacyHint')}</Text>
    </>
  );
}
