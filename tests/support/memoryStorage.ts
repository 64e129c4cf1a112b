/** An `AccountStorage` whose rows a test can inspect. */
export function createMemoryStorage() {
  const rows = new Map();
  return {
    rows,
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
    listKeys: async () => [...rows.keys()],
  };
}
