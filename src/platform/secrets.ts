import * as SecureStore from 'expo-secure-store';

/** Never copied to a backup or to another phone. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const readSecret = (name: string): Promise<string | null> => SecureStore.getItemAsync(name, OPTIONS);
export const writeSecret = (name: string, value: string): Promise<void> =>
  SecureStore.setItemAsync(name, value, OPTIONS);
export const removeSecret = (name: string): Promise<void> => SecureStore.deleteItemAsync(name, OPTIONS);
