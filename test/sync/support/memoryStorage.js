class StorageFullError extends Error {}

/** A storage over the Map `values`. Set `capacity`, in characters, to make writes fail as full. */
export function createMemoryStorage(values = new Map()) {
  function setValue(key, value) {
    const growth = value.length - (values.get(key)?.length ?? 0);
    const isLimited = growth > 0 && Number.isFinite(storage.capacity);
    if (isLimited && storage.getSize() + growth > storage.capacity) {
      throw new StorageFullError(`Writing ${key} exceeds the capacity of ${storage.capacity}`);
    }
    values.set(key, value);
  }

  const storage = {
    values,
    capacity: Infinity,
    getSize: () => [...values.values()].reduce((size, value) => size + value.length, 0),
    getAllKeys: async () => [...values.keys()].sort(),
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    setMany: async (entries) => entries.forEach(([key, value]) => setValue(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    isFullError: (error) => error instanceof StorageFullError,
  };
  return storage;
}
