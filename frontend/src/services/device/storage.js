import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = AsyncStorage;

/** For what is nobody's, and must outlast a shared browser's tab. On a phone, all storage lasts. */
export const lastingStorage = AsyncStorage;

export const canShareDevice = false;

export const isSharedDevice = () => false;

export function setSharedDevice() {}
