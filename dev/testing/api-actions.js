/** The action that RTK Query dispatches for a response. `operation` is executeQuery or executeMutation. */
export function buildFulfilledAction(operation, endpointName, payload) {
  const meta = { arg: { endpointName }, requestId: 'request', requestStatus: 'fulfilled' };

  return { meta, payload, type: `api/${operation}/fulfilled` };
}
