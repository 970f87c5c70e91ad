import { createDeferred } from '../../dev/testing/timing';
import { createMemoryStorage } from '../services/memory-storage';
import { createStore } from '../store/create-store';
import { createSession } from './session';

test('a browser sign-in waits for the sign-out response, which would clear its cookie', async () => {
  const signOutResponse = createDeferred();
  const requestedPaths = [];
  const session = createSession({
    ...createStore({ storage: createMemoryStorage() }),
    persistence: { clearLogin: async () => {}, saveLogin: async () => {}, usesSessionCookie: true },
    async sendHttpRequest({ path }) {
      requestedPaths.push(path);
      return path === '/auth/sign-out' ? signOutResponse.promise : { user: { id: 'clinician-1' } };
    },
  });

  await session.signOut();

  const signInPromise = session.signIn({});

  expect(requestedPaths).toEqual(['/auth/sign-out']);
  signOutResponse.resolve();
  await signInPromise;
  expect(requestedPaths).toEqual(['/auth/sign-out', '/auth/sign-in']);
});
