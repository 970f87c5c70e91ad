/** Character limits. The server enforces the same ones; the app checks them before an item is queued. */
export const TEXT_LIMITS = { name: 200, note: 1_000, freeText: 5_000, body: 50_000 };
