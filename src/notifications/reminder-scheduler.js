import { createMutex } from '../session/create-mutex';
import { REMINDER_CHANNEL, REMINDER_ID_PREFIX } from './reminder-notifications';

/** Keeps the phone's scheduled reminders equal to the latest list. Calls run one at a time, and the last one wins. */
export function createReminderScheduler(notifications) {
  const runExclusively = createMutex();
  // Empty at each start, so every reminder is then scheduled again: a force stop on Android deletes its alarm.
  const scheduledJsonById = new Map();
  let latestReminders = null;

  async function applyReminders(reminders) {
    const expectedReminders = (await notifications.hasPermission(REMINDER_CHANNEL)) ? reminders : [];
    const scheduledIds = (await notifications.listScheduledIds()).filter((id) => id.startsWith(REMINDER_ID_PREFIX));

    for (const scheduledId of scheduledIds) {
      if (!expectedReminders.some(({ id }) => id === scheduledId)) {
        await notifications.cancel(scheduledId);
      }
    }
    for (const reminder of expectedReminders) {
      const json = JSON.stringify(reminder);
      const isScheduled = scheduledIds.includes(reminder.id) && scheduledJsonById.get(reminder.id) === json;

      if (!isScheduled && reminders === latestReminders && reminder.timestamp > Date.now()) {
        await notifications.schedule(reminder);
        scheduledJsonById.set(reminder.id, json);
      }
    }
  }

  return {
    /** Also removes what is displayed, since none of it is for the next user. */
    cancelAll() {
      latestReminders = null;
      return runExclusively(notifications.cancelAll);
    },
    reconcile(reminders) {
      latestReminders = reminders;
      return runExclusively(async () => reminders === latestReminders && applyReminders(reminders));
    },
  };
}
