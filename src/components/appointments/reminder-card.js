import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, FieldError, Notice, OptionRow, Row, Text } from '..';
import { getReminderTime, REMINDER_OFFSETS_MIN } from '../../domain/reminders';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-user';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { REMINDER_CHANNEL } from '../../notifications/reminder-notifications';
import { createMutex } from '../../session/create-mutex';
import { buildRemindersItem, selectAppointment } from '../../store/appointments-slice';
import { spacing } from '../../theme';

function BlockedNotice({ cause, onOpenSettings }) {
  return (
    <Notice
      icon="bell-off-outline"
      message={t(`appointments.reminders.${cause}Message`)}
      title={t(`appointments.reminders.${cause}Title`)}
    >
      <Button isCompact label={t('appointments.reminders.openSettings')} variant="link" onPress={onOpenSettings} />
    </Notice>
  );
}

/** Renders nothing once every reminder's time has passed. */
export function ReminderCard({ appointment, now }) {
  const navigation = useNavigation();
  const { queue, store } = useRuntime();
  const { notifiesReminders } = useUser();
  const { enableNotifications, hasPermission, requestPermission } = useNotificationPermission(REMINDER_CHANNEL);
  const [runExclusive] = useState(createMutex);
  const [errorMessage, setErrorMessage] = useState(null);
  const isAvailable = (offsetMin) => getReminderTime(appointment, offsetMin) > now;
  const hasReminder = appointment.reminderOffsetsMin.some(isAvailable);

  // Reads the store, because a second tap can come before the first has been rendered.
  async function toggleOffset(offsetMin) {
    const { reminderOffsetsMin } = selectAppointment(store.getState(), appointment.id);
    const otherOffsets = reminderOffsetsMin.filter((selectedOffset) => selectedOffset !== offsetMin);
    const isAdding = otherOffsets.length === reminderOffsetsMin.length;

    if (isAdding && !hasPermission) {
      await requestPermission();
    }
    await queue.enqueue(buildRemindersItem(appointment.id, isAdding ? [...otherOffsets, offsetMin] : otherOffsets));
  }

  function handlePress(offsetMin) {
    setErrorMessage(null);
    runExclusive(() => toggleOffset(offsetMin)).catch(() => setErrorMessage(t('common.errors.unexpected')));
  }

  if (!REMINDER_OFFSETS_MIN.some(isAvailable)) {
    return null;
  }
  return (
    <Card gap="sm">
      <Text headingLevel={2} variant="strong">
        {t('appointments.reminders.heading')}
      </Text>
      <Row wrap align="stretch" aria-label={t('appointments.reminders.heading')} gap="sm" role="group">
        {REMINDER_OFFSETS_MIN.map((offsetMin) => (
          <OptionRow
            key={offsetMin}
            isInline
            disabled={!isAvailable(offsetMin)}
            isSelected={isAvailable(offsetMin) ? appointment.reminderOffsetsMin.includes(offsetMin) : false}
            label={t(`appointments.reminders.offsets.${offsetMin}`)}
            role="checkbox"
            style={styles.option}
            onPress={() => handlePress(offsetMin)}
          />
        ))}
      </Row>
      <FieldError message={errorMessage} />
      {hasReminder && !notifiesReminders ? (
        <BlockedNotice cause="disabled" onOpenSettings={() => navigation.navigate(ROUTES.settings)} />
      ) : null}
      {hasReminder && notifiesReminders && hasPermission === false ? (
        <BlockedNotice cause="denied" onOpenSettings={enableNotifications} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1, minWidth: 78, paddingHorizontal: spacing.xs } });
