export function createFakeCallServices() {
  return { actions: {}, services: {} };
}
