import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** `{ getNow, queue, realtime, services, session, store }` */
export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useServices() {
  return useRuntime().services;
}
