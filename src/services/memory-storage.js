export function createMemoryStorage(values = new Map()) {
  return {
    clear: async () => values.clear(),
    getItem: async (key) => values.get(key) ?? null,
    async removeItem(key) {
      values.delete(key);
    },
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}
