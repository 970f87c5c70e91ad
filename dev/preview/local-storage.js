/** Stands in for a phone's storage: it survives a reload, as storage survives a restart. */
export function createLocalStorage(prefix) {
  return {
    async clear() {
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .forEach((key) => localStorage.removeItem(key));
    },
    getItem: async (key) => localStorage.getItem(prefix + key),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  };
}
