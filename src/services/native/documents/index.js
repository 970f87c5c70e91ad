export function createDocumentServices() {
  return {};
}
