// A browser may be shared, so nothing outlives its tab.
export const storage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
  multiRemove: async (keys) => keys.forEach((key) => sessionStorage.removeItem(key)),
};
