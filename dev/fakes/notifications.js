import moment from 'moment';

import { createTapBuffer } from '../../src/notifications/tap-buffer';

const INITIAL_STATE = { displayed: [], launchData: null, permission: 'undetermined', scheduled: [] };

const omitId = (notifications, id) => notifications.filter((notification) => notification.id !== id);

const describeText = ({ body, title }) => [title, body].filter(Boolean).join(': ');

/** A notification centre that outlives a restart. A permission request is granted unless it was denied before. */
export function createFakeNotificationServices(_services, deviceState) {
  const taps = createTapBuffer();

  /** Scheduled notifications whose time has come count as displayed. */
  function readState() {
    const state = deviceState.notifications ? JSON.parse(deviceState.notifications) : INITIAL_STATE;
    const isDue = ({ timestamp }) => timestamp <= Date.now();

    return {
      ...state,
      displayed: [...state.displayed, ...state.scheduled.filter(isDue)],
      scheduled: state.scheduled.filter((notification) => !isDue(notification)),
    };
  }

  function updateState(changes) {
    deviceState.notifications = JSON.stringify({ ...readState(), ...changes });
  }

  const listDisplayed = () => readState().displayed;
  const listScheduled = () => readState().scheduled.sort((left, right) => left.timestamp - right.timestamp);
  const hasPermission = () => readState().permission === 'granted';
  const setPermission = (permission) => updateState({ permission });

  function removeNotification(id) {
    updateState({ displayed: omitId(listDisplayed(), id), scheduled: omitId(listScheduled(), id) });
  }

  /** Taps the latest displayed notification, or else the next scheduled one. `isColdStart` waits for a restart. */
  function tapNotification({ isColdStart = false } = {}) {
    const notification = listDisplayed().at(-1) ?? listScheduled()[0];

    if (notification) {
      updateState({
        displayed: omitId(listDisplayed(), notification.id),
        launchData: isColdStart ? notification.data : null,
      });
      taps.emit(isColdStart ? null : notification.data);
    }
  }

  const notifications = {
    cancel: async (id) => removeNotification(id),
    cancelAll: async () => updateState({ displayed: [], scheduled: [] }),
    async display(notification) {
      if (hasPermission()) {
        updateState({ displayed: [...omitId(listDisplayed(), notification.id), notification] });
      }
    },
    hasPermission: async () => hasPermission(),
    listScheduledIds: async () => listScheduled().map(({ id }) => id),
    openSettings: async () => setPermission('granted'),
    async requestPermission() {
      if (readState().permission === 'undetermined') {
        setPermission('granted');
      }
      return hasPermission();
    },
    async schedule(notification) {
      if (notification.timestamp <= Date.now()) {
        throw new Error(`timestamp ${notification.timestamp} must be in the future`);
      }
      updateState({ scheduled: [...omitId(listScheduled(), notification.id), notification] });
    },
    subscribeToTaps: taps.subscribe,
  };

  taps.emit(readState().launchData);
  updateState({ launchData: null });

  return {
    actions: {
      'Allow notifications': () => setPermission('granted'),
      'Deny notifications': () => setPermission('denied'),
      'Tap a notification': tapNotification,
    },
    describeState: () => [
      `Notifications: ${readState().permission}`,
      ...listDisplayed().map((notification) => `Displayed – ${describeText(notification)}`),
      ...listScheduled().map(
        (notification) => `${moment(notification.timestamp).format('D MMM HH:mm')} – ${describeText(notification)}`,
      ),
    ],
    listDisplayed,
    listScheduled,
    services: { notifications },
    setPermission,
    tapNotification,
  };
}
