export function createFakeKeyValueStore(state = {}) {
  return {
    getItem: async key => state[key] ?? null,
    async setItem(key, text) {
      state[key] = text;
    },
  };
}
