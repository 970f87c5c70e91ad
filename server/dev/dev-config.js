import { loadConfig } from '../src/config.js';
import { SERVER_ENVIRONMENT } from './server-process.js';

/** A complete configuration for a server on this machine. A call between local peers needs no TURN server. */
export function createDevConfig(environment) {
  return loadConfig({ ...SERVER_ENVIRONMENT, PORT: '3000', ...environment });
}
