import { buildError } from './handlers';

// A failure is `({ response, runHandler, sendResult })` and answers one request in place of its handler.

export const failures = {
  apiError:
    (status, { headers = {}, message } = {}) =>
    ({ response, sendResult }) => {
      response.set(headers);
      sendResult(buildError(status, `scripted_${status}`, message));
    },

  captivePortal:
    (status) =>
    ({ response }) => {
      response.removeHeader('Server-Time');
      response.status(status).type('html').end('<h1>Sign in to Wi-Fi</h1>');
    },

  /** Runs the handler at once and sends its result when `promise` resolves. */
  delayedResponse:
    (promise) =>
    ({ runHandler, sendResult }) => {
      const result = runHandler();

      promise.then(() => sendResult(result));
    },

  /** The change is stored, but the connection drops before the response. */
  lostResponse:
    () =>
    ({ response, runHandler }) => {
      runHandler();
      response.destroy();
    },

  noResponse: () => () => {},
};
