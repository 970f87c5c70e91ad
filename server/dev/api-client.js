import supertest from 'supertest';

import { validateResponse } from './contract-validator.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const createMethods = (sendRequest) =>
  Object.fromEntries(METHODS.map((method) => [method, (...parameters) => sendRequest(method, ...parameters)]));

/**
 * `api.post(path, body, headers)` resolves to the supertest response. `strictApi` resolves to the body and throws on a
 * refusal, for arranging data. Both check every response against openapi.yaml.
 */
export function createApiClients(serverUrl, accessToken) {
  async function sendRequest(method, path, body, headers = {}) {
    const authorization = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    const request = supertest(serverUrl)[method](`/api/v1${path}`);
    const response = await request.set({ ...authorization, ...headers }).send(body);

    validateResponse({ method, path }, response);
    return response;
  }

  async function sendStrictRequest(method, path, body, headers) {
    const response = await sendRequest(method, path, body, headers);

    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${response.text}`);
    }
    return response.body;
  }

  return { api: createMethods(sendRequest), strictApi: createMethods(sendStrictRequest) };
}
