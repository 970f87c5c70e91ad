import helmet from 'helmet';

export function createSecurityHeaders() {
  return helmet({
    contentSecurityPolicy: {
      directives: { frameSrc: ['blob:'], mediaSrc: ['https:', 'blob:'], upgradeInsecureRequests: null },
    },
  });
}
