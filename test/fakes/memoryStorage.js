const MAX_VALUE_LENGTH = 2_000_000;

/** An AsyncStorage instance in memory, with Android's limit on a value's size. Set `isFull` to refuse writes. */
export function createMemoryStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));

  const storage = {
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setItem: (key, value) => storage.setMany({ [key]: value }),
    async setMany(valuesByKey) {
      const entries = Object.entries(valuesByKey);
      if (
        storage.isFull ||
        entries.some(([, value]) => value.length > MAX_VALUE_LENGTH)
      ) {
        throw new Error('database or disk is full');
      }
      entries.forEach(([key, value]) => values.set(key, value));
    },
    removeItem: key => storage.removeMany([key]),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    clear: async () => values.clear(),
  };
  return storage;
}
