export function createFakePushServices() {
  return { actions: {}, services: {} };
}
