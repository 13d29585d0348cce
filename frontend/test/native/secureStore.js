export const secureItems = new Map();

/** As an iPhone's is after a restart, until its first unlock. */
export const keychain = { locked: false };

function checked(key) {
  if (keychain.locked) throw new Error('The keychain is locked');
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export const getItemAsync = async (key) => secureItems.get(checked(key)) ?? null;

export async function setItemAsync(key, value) {
  if (typeof value !== 'string') throw new Error('SecureStore values must be strings');
  secureItems.set(checked(key), value);
}

export const deleteItemAsync = async (key) => void secureItems.delete(checked(key));
