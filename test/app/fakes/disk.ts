const answer = (callback, fault, work) => {
  if (fault && disk.fault === fault) callback([{ message: `The disk is ${fault}` }]);
  else callback(null, work());
};

/** What is under AsyncStorage. */
export const disk = {
  entries: new Map<string, string>(),
  fault: null as 'full' | 'unreadable' | null,

  reset() {
    disk.entries.clear();
    disk.fault = null;
  },

  nativeModule: {
    getAllKeys: (callback) => answer(callback, 'unreadable', () => [...disk.entries.keys()]),
    multiGet: (keys, callback) =>
      answer(callback, 'unreadable', () => keys.map((key) => [key, disk.entries.get(key) ?? null])),
    multiSet: (pairs, callback) =>
      answer(callback, 'full', () => pairs.forEach(([key, text]) => disk.entries.set(key, text))),
    multiRemove: (keys, callback) => answer(callback, null, () => keys.forEach((key) => disk.entries.delete(key))),
  },
};
