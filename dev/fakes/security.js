export function createFakeSecurityServices() {
  return { actions: {}, services: {} };
}
