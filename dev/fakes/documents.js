export function createFakeDocumentServices() {
  return { actions: {}, services: {} };
}
