export function createFakeNotificationServices() {
  return { actions: {}, services: {} };
}
