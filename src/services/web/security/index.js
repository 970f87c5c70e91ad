export function createSecurityServices() {
  return {};
}
